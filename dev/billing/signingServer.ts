/** Signs the fake's events for the API. It is a process of its own because Hermes has no HMAC. */
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { sendBillingEvent } from './sendBillingEvent';

const [port, apiUrl, previewUrl] = process.argv.slice(2);

createServer(async (request, response) => {
  response.setHeader('Access-Control-Allow-Origin', previewUrl);
  try {
    if (request.method === 'POST') {
      const { userId, content } = JSON.parse(await text(request));
      await sendBillingEvent(apiUrl, userId, content);
    }
    response.writeHead(204).end();
  } catch (error) {
    response.writeHead(500).end(String(error));
  }
}).listen(Number(port), '127.0.0.1');
