import type {ReactNode} from 'react';
import {useUnreadTotal} from '@/entities/conversation/model/useUnreadTotal';
import {CountBadge} from '@/shared/ui/CountBadge';

export function UnreadTotal({className}: {className?: string}): ReactNode {
  return (
    <CountBadge
      testID="unread-total"
      count={useUnreadTotal()}
      className={className}
    />
  );
}
