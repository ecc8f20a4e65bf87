import { View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
} from 'react-native-gesture-handler';
import { MAX_HEADLINE_FONT_SCALE } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { useStyles } from './styles';

interface SheetHeaderProps {
  title: string;
  hasCloseButton: boolean;
  onDismissRequest: () => void;
}

export function SheetHeader({
  title,
  hasCloseButton,
  onDismissRequest,
}: SheetHeaderProps) {
  const styles = useStyles();
  const swipeDown = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(onDismissRequest);

  return (
    <GestureDetector gesture={swipeDown}>
      <View collapsable={false} style={styles.header}>
        <View style={styles.handle} />
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
            style={styles.title}>
            {title}
          </AppText>
          {hasCloseButton && (
            <IconButton icon="xmark" label="Close" onPress={onDismissRequest} />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}
