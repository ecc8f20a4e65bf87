import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText/AppText';
import { BrandGradient } from '../../components/BrandGradient/BrandGradient';
import { Button } from '../../components/Button/Button';
import { CurrencySheet } from '../../components/CurrencySheet/CurrencySheet';
import { PickerField } from '../../components/Field/PickerField';
import { IconTile } from '../../components/IconTile/IconTile';
import { Logo } from '../../components/Logo/Logo';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { getCurrency } from '../../domain/currencies';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { completeFirstRun } from '../../store/settings/updateSettings';
import { MAX_HEADLINE_FONT_SCALE, SPACING } from '../../styles/tokens';
import { styles } from './styles';

const SHORT_SCREEN_HEIGHT = 700;

const PRIVACY_POINTS = [
  {
    icon: 'mobile-screen-button',
    title: 'Stays on this phone',
    subtitle: 'No sign-in and no link to your bank.',
  },
  {
    icon: 'eye-slash',
    title: 'No ads, no tracking',
    subtitle: 'Nothing is analysed or sold.',
  },
  {
    icon: 'lock',
    title: 'Backup only if you want it',
    subtitle: 'Encrypted, in your own Google Drive.',
  },
] as const;

export function FirstRunScreen({ navigation }: ScreenProps<'FirstRun'>) {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const { region } = useServices();
  const [currencyCode, setCurrencyCode] = useState(region.currencyCode);
  const [isPickingCurrency, setIsPickingCurrency] = useState(false);

  function handleCurrencySelect(code: string) {
    setCurrencyCode(code);
    setIsPickingCurrency(false);
  }

  return (
    <Screen
      sheet={
        isPickingCurrency && (
          <CurrencySheet
            selectedCode={currencyCode}
            onSelect={handleCurrencySelect}
            onClose={() => setIsPickingCurrency(false)}
          />
        )
      }>
      <ScrollView bounces={false}>
        <BrandGradient
          style={[
            styles.hero,
            {
              paddingTop:
                insets.top + (isShortScreen ? SPACING.md : SPACING.xxxl),
            },
          ]}>
          <Logo size={isShortScreen ? 40 : 64} />
          <AppText
            role="heading"
            variant={isShortScreen ? 'heading' : 'display'}
            maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
            style={!isShortScreen && styles.headline}>
            Everything you own, in&nbsp;one picture.
          </AppText>
          <AppText variant="input" color="headerTextSecondary">
            Kinworth is private by design.
          </AppText>
        </BrandGradient>
        <View style={[styles.points, isShortScreen && styles.compactPoints]}>
          {PRIVACY_POINTS.map(({ icon, title, subtitle }) => (
            <Row
              key={title}
              leading={<IconTile icon={icon} />}
              title={title}
              subtitle={subtitle}
            />
          ))}
        </View>
      </ScrollView>
      <View
        style={[styles.form, { paddingBottom: insets.bottom + SPACING.sm }]}>
        <PickerField
          label="Your currency"
          text={`${currencyCode} · ${getCurrency(currencyCode).name}`}
          onPress={() => setIsPickingCurrency(true)}
        />
        <Button
          label="Start"
          onPress={() => dispatch(completeFirstRun(currencyCode))}
          style={styles.startButton}
        />
        <Button
          label="Restore a backup"
          variant="text"
          onPress={() => navigation.navigate('Restore')}
        />
      </View>
    </Screen>
  );
}
