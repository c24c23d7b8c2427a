import firebaseConfig from '../firebase.json';
import {buildFunctions} from './lib/functionsBundle';
import {inRepo, runScript} from './lib/script';

runScript(async () => {
  const {source} = firebaseConfig.functions;
  await buildFunctions(inRepo(source));
  console.log(`Built ${source}`);
});
