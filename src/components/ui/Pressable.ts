import {createPressable} from '@gluestack-ui/core/pressable/creator';
import {Pressable as Root} from 'react-native';

export const Pressable = createPressable({Root});
