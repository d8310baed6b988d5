import { PREVIEW_URL } from '../scripts/metro.mjs';
import { SetupError } from '../scripts/processes.mjs';

const responsesByUrl = new Map();

async function downloadFile(url) {
  const response = await fetch(url);
  return {
    status: response.status,
    contentType: response.headers.get('content-type') ?? 'text/plain',
    body: Buffer.from(await response.arrayBuffer()),
  };
}

function getFile(url) {
  if (!responsesByUrl.has(url)) responsesByUrl.set(url, downloadFile(url));
  return responsesByUrl.get(url);
}

/** Builds the web bundle ahead of the first page. Throws Metro's message if it does not compile. */
export async function buildPreviewBundle() {
  const indexPage = await getFile(`${PREVIEW_URL}/`);
  const [, bundlePath] = indexPage.body.toString().match(/<script src="([^"]+)"/);
  const bundle = await getFile(new URL(bundlePath, PREVIEW_URL).href);
  if (bundle.status !== 200) {
    throw new SetupError(`The web bundle did not compile: ${JSON.parse(bundle.body).message}`);
  }
}

/** Serves each of Metro's files from one download, without Fast Refresh, so edits cannot affect a run. */
export async function routePreviewFiles(context) {
  await context.route(`${PREVIEW_URL}/**`, async (route) =>
    route.fulfill(await getFile(route.request().url())),
  );
  await context.routeWebSocket(/./, () => {});
}
