import { registerRootComponent } from 'expo';

import { Root } from '../src/Root';
import { bindMethods } from './browser/companionClient';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { emulateFontScale } from './browser/emulateFontScale';
import { PhotoDialog } from './browser/PhotoDialog';
import { SplashScreen } from './browser/SplashScreen';

async function startPreview(): Promise<void> {
  const session = await bindMethods('getSession').getSession();
  const adapters = createBrowserAdapters(session);
  if (session.fontScale) emulateFontScale(session.fontScale);
  registerRootComponent(() => (
    <>
      <Root adapters={adapters} />
      <PhotoDialog />
      <SplashScreen />
    </>
  ));
}

void startPreview();
