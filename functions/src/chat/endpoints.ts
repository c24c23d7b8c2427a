import {chunk} from 'es-toolkit';
import {
  onDocumentCreated,
  onDocumentWritten,
} from 'firebase-functions/v2/firestore';
import {readQuery, recordOf, REGION} from '../lib/admin';
import {clearReadNotifications, pushGateway} from '../push/gateway';
import {refreshConversation} from './conversation';
import {isInManagement} from './members';
import {notifyRecipients} from './notify';
import {groupsOf} from './queries';

const OPTIONS = {region: REGION, retry: true};
const GROUPS_AT_ONCE = 25;

export const onMessageSent = onDocumentCreated(
  {...OPTIONS, document: 'conversations/{conversationId}/messages/{id}'},
  async ({data}) => {
    const message = recordOf<'messages'>(data);
    if (!message) return;
    await Promise.all([
      refreshConversation(message.companyId, message.conversationId),
      notifyRecipients(pushGateway, message),
    ]);
  },
);

export const onReadMarkerMoved = onDocumentWritten(
  {...OPTIONS, document: 'readMarkers/{id}'},
  async ({data}) => {
    const marker = recordOf<'readMarkers'>(data?.after);
    if (!marker) return;
    await Promise.all([
      refreshConversation(marker.companyId, marker.conversationId),
      clearReadNotifications(marker),
    ]);
  },
);

export const onManagementChanged = onDocumentWritten(
  {...OPTIONS, document: 'users/{id}'},
  async ({data}) => {
    const before = recordOf<'users'>(data?.before);
    const after = recordOf<'users'>(data?.after);
    const companyId = (after ?? before)?.companyId;
    if (!companyId || isInManagement(before) === isInManagement(after)) return;
    for (const groups of chunk(
      await readQuery(groupsOf(companyId)),
      GROUPS_AT_ONCE,
    ))
      await Promise.all(
        groups.map(({id}) => refreshConversation(companyId, id)),
      );
  },
);
