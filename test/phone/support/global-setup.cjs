const { fork } = require('node:child_process');

/** The server runs in its own process, because jest cannot load its ES modules. */
module.exports = async function startServer() {
  const serverProcess = fork(`${__dirname}/server-process.ts`, { execArgv: ['--import', 'tsx'] });
  globalThis.serverProcess = serverProcess;
  process.env.TZ = 'Europe/Paris';
  const environment = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (status) => reject(new Error(`The test server exited with status ${status}.`)));
  });
  Object.assign(process.env, environment);
};
