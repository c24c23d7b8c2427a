import {emulatorAddress} from '../../scripts/lib/emulatorAccess';
import {stackPorts} from '../../scripts/lib/ports';
import {buildWebApp, serveWebApp, webFolderFor} from '../../scripts/lib/webApp';

export default async function serveApp() {
  const port = stackPorts().web;
  const folder = webFolderFor(port);
  if (!process.env.DDR_SKIP_BUILD) await buildWebApp(folder);
  return (await serveWebApp(folder, port, emulatorAddress())).close;
}
