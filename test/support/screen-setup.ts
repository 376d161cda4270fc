import { NativeModules } from 'react-native';

import { answerQuestion } from '@/hooks/use-question';
import { hideToast } from '@/hooks/use-toast';

// The preset's stand-in lacks Android's haptics call.
jest.mock('expo-haptics');

// The native halves of Android's pickers. The library's JavaScript runs for real.
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${name}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
}

beforeEach(() => {
  hideToast();
  answerQuestion(false);
});
