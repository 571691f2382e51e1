// npm runs this for `npm pack` and for an install from a git URL, which both need dist. It also runs it after
// an install in the checkout, which does not.
const { execSync } = require('node:child_process');

const isInstallInCheckout =
  process.env.npm_command !== 'pack' &&
  process.env.npm_command !== 'publish' &&
  process.env.INIT_CWD === process.cwd();

if (!isInstallInCheckout) execSync('npm run build', { stdio: ['ignore', process.stderr, process.stderr] });
