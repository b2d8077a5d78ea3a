import {once} from 'node:events';
import {writeFileSync} from 'node:fs';
import {createServer, type AddressInfo} from 'node:net';
import {pathToFileURL} from 'node:url';

import {expect, test} from './support/fixtures';
import {readPdfText} from './support/pdf';

test('a printed document runs no script, opens no connection and reads no file', async ({server}, testInfo) => {
  let connectionCount = 0;
  const listener = createServer(socket => {
    connectionCount++;
    socket.destroy();
  });
  await once(listener.listen(0, '127.0.0.1').unref(), 'listening');
  const url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}/`;
  const [privatePath, pdfPath] = [testInfo.outputPath('private.txt'), testInfo.outputPath('printed.pdf')];
  writeFileSync(privatePath, 'private text');
  const body = `<meta http-equiv="refresh" content="0; url=${url}">
    <link rel="preconnect" href="${url}"><link rel="prefetch" href="${url}"><link rel="stylesheet" href="${url}">
    <p>Static text, café</p><svg width="200" height="40"><text y="20">Chart label</text></svg>
    <img src="${url}" onerror="document.body.append('executed')"><script>document.write('executed')</script>
    <iframe src="${url}"></iframe><iframe src="${pathToFileURL(privatePath)}"></iframe>`;
  const postDocument = (contentType: string) =>
    fetch(`${server.previewUrl}dev/pdf`, {method: 'POST', headers: {'Content-Type': contentType}, body});

  writeFileSync(pdfPath, Buffer.from(await (await postDocument('text/html')).arrayBuffer()));

  expect(readPdfText(pdfPath).replace(/\s+/g, ' ').trim()).toBe('Static text, café Chart label');
  expect(connectionCount).toBe(0);
  // The content type that a form on another site could send.
  expect((await postDocument('text/plain')).status).toBe(415);
});
