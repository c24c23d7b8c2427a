import {createSwitch} from '@gluestack-ui/core/switch/creator';
import {Switch as Root} from 'react-native';

export const Switch = createSwitch({Root});
