import { about } from './about';
import { batch } from './batch';
import { common } from './common';
import { document } from './document';
import { permissions } from './permissions';
import { receiver } from './receiver';
import { scan } from './scan';
import { settings } from './settings';
import { share } from './share';

export const en = { about, batch, common, document, permissions, receiver, scan, settings, share };
