import {type ComponentType, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Sheet} from '@/domain/day/records';
import {useOpenSheet} from '@/entities/workday/model/useOpenSheet';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Page} from '@/shared/ui/Page';

function NoOpenDay(): ReactNode {
  const {t} = useTranslation();
  return (
    <Page>
      <EmptyState message={t('day.refusal.noOpenDay')} />
    </Page>
  );
}

export function duringOpenDay(
  Screen: ComponentType<{sheet: Sheet}>,
  Otherwise: ComponentType = NoOpenDay,
): ComponentType {
  return function DuringOpenDay() {
    const sheet = useOpenSheet();
    return sheet ? <Screen sheet={sheet} /> : <Otherwise />;
  };
}
