// npm runs this after installing in a clone, and before packing, for a git URL too.
import { ensureBuilt } from './lib/build.mjs';
import { installStamp } from './lib/install.mjs';

await ensureBuilt();
installStamp().save();
