import {randomUUID} from 'node:crypto';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {setLogLevel} from 'firebase/firestore/lite';
import type {User} from '@/domain/company/records';
import {demoProject} from '@/shared/config/demoProject';
import {connectBackend} from '@/shared/firebase/backend';
import {createChangeSink} from '@/shared/firebase/changeSink';
import {isCommit, NetworkProxy} from '../../scripts/lib/networkProxy';
import {PASSWORD} from './emulatorCompany';

// The SDK warns of every failed request, and these tests make many.
setLogLevel('silent');

interface CommitBody {
  writes: {
    update?: {
      fields: {changeIds?: {arrayValue: {values: {stringValue: string}[]}}};
    };
  }[];
}

/** The app's own connection for one user, through a proxy that notes each batch that the server took. */
export async function connectThroughProxy(user: User) {
  const proxy = await NetworkProxy.start();
  const backend = connectBackend(
    {firebase: demoProject.config.firebase, emulators: proxy.address},
    inMemoryPersistence,
    randomUUID(),
  );
  await signInWithEmailAndPassword(backend.auth, user.email, PASSWORD);

  const landed: string[][] = [];
  proxy.onAnswer = (request, {statusCode}) => {
    if (!isCommit(request) || statusCode !== 200) return;
    const ids = (JSON.parse(request.body) as CommitBody).writes[0]?.update
      ?.fields.changeIds;
    if (ids)
      landed.push(ids.arrayValue.values.map(({stringValue}) => stringValue));
  };
  const actor = {userId: user.id, companyId: user.companyId};
  return {proxy, landed, actor, sink: createChangeSink(backend, user.id)};
}
