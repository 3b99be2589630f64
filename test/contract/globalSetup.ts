import { compileLighttpd } from '../../dev/server/compileLighttpd';

/** Compiles before the workers start, so that they neither repeat the build nor time out on it. */
export default async function setUpTests(): Promise<void> {
  await compileLighttpd();
}
