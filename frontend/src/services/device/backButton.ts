import { BackHandler } from 'react-native';

import type { BackButtonService } from '../services';

export const deviceBackButton: BackButtonService = {
  subscribe(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', onPress);
    return () => subscription.remove();
  },
};
