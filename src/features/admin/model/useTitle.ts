import {useLayoutEffect} from 'react';
import {useAppNavigation} from '@/shared/navigation/routes';

export function useTitle(title: string): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);
}
