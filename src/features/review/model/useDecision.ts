import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Workday} from '@/domain/day/records';
import {queueCall} from '@/entities/fleet/model/queueCall';
import {useAppNavigation} from '@/shared/navigation/routes';
import {askToConfirm} from '@/shared/ui/confirm';
import {decisionOn} from './decisionOn';

interface Decision {
  approve: (workday: Workday) => Promise<void>;
  /** The submission that a comment is being written for. */
  returning: Workday | null;
  setReturning: (workday: Workday | null) => void;
  finish: () => void;
}

export function useDecision(): Decision {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [returning, setReturning] = useState<Workday | null>(null);

  function finish(): void {
    setReturning(null);
    navigation.goBack();
  }

  async function approve(workday: Workday): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('review.approveTitle'),
      message: t('review.approveMessage'),
      confirmLabel: t('review.approve'),
      tone: 'success',
    });
    if (confirmed && (await queueCall(decisionOn(workday, 'approved'))))
      finish();
  }

  return {approve, returning, setReturning, finish};
}
