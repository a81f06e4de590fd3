import { text } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import { printPdf } from './printPdf.ts';

const print: Connect.NextHandleFunction = (request, response, next) => {
  const { origin, host = '' } = request.headers;
  if (request.method !== 'POST' || origin !== `http://${host}`) {
    response.writeHead(403).end('Only the preview itself can print.');
    return;
  }
  text(request)
    .then(printPdf)
    .then(pdf => response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf), next);
};

/** `POST /print` turns HTML into a PDF, under `vite` and `vite preview` alike. */
export function pdfEndpoint(): Plugin {
  const mount = ({ middlewares }: { middlewares: Connect.Server }): void => {
    middlewares.use('/print', print);
  };
  return { name: 'pdf-endpoint', configureServer: mount, configurePreviewServer: mount };
}
