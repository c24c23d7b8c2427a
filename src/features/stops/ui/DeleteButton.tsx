import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {Button, type Action} from '@/shared/ui/Button';

export function DeleteButton(action: Action): ReactNode {
  return (
    <Button
      testID="form-delete"
      tone="danger"
      variant="soft"
      icon={Trash}
      className="mt-2"
      {...action}
    />
  );
}
