import {useLayoutEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {Page} from '@/shared/ui/Page';
import {Text} from '@/shared/ui/Text';
import type {Problem} from '../model/useSaving';

interface Props {
  /** In place of the route's own. */
  title?: string;
  saveLabel?: string;
  problem: Problem | undefined;
  onSave: () => void;
  children: ReactNode;
}

/** A refused field may be scrolled out of sight, so a failed save also shows by its button. */
export function FormPage({
  title,
  saveLabel,
  problem,
  onSave,
  children,
}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);
  const footer = (
    <>
      {problem && (
        <Text
          testID="form-problem"
          variant="label"
          tone="danger"
          role="alert"
          className="text-center">
          {problem.field ? t('sheet.checkField') : problem.text}
        </Text>
      )}
      <Button
        testID="form-save"
        tone="success"
        label={saveLabel ?? t('common.save')}
        onPress={onSave}
      />
    </>
  );
  return <Page footer={footer}>{children}</Page>;
}
