import { ReturnsScreen } from '../../screens/Returns/ReturnsScreen';
import { Stack } from '../Stack';

export const figuresScreens = (
  <Stack.Screen name="Returns" component={ReturnsScreen} />
);
