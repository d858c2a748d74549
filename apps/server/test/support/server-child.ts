// The process that server-process.ts forks. It cleans up and exits when its parent disconnects or dies.
import {DEFAULT_REMOTE_CONFIG} from '@viewing-notes/domain/api/config';
import closeWithGrace from 'close-with-grace';
import {createImageReader} from '../../dev/image-readers.ts';
import type {ServerProcessOptions} from './server-process.ts';
import {startTestServer} from './test-server.ts';

const {imageReader = 'fake', config}: ServerProcessOptions = JSON.parse(process.argv[2]);
const server = await startTestServer({
  imageReader: createImageReader(imageReader),
  config: {...DEFAULT_REMOTE_CONFIG, ...config},
});

const shutdown = closeWithGrace({delay: false}, async ({err: error}) => {
  if (error) {
    console.error(error);
  }
  await server.stop();
});
process.once('disconnect', shutdown.close);

process.on('message', ({messageId, statement, parameters}) => {
  server.runSql(statement, parameters).then(
    (rows) => process.send({messageId, result: rows}),
    (error) => process.send({messageId, errorMessage: error.message}),
  );
});

const {baseUrl, databaseUrl, storageDirectory} = server;
process.send({messageId: 0, result: {baseUrl, databaseUrl, storageDirectory}});
