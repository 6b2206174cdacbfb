// Removes the parts of Intl that Node has and Hermes lacks, so that code which needs them fails in these tests.
const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const name of Object.getOwnPropertyNames(Intl)) if (!HERMES_INTL_MEMBERS.includes(name)) delete Intl[name];
delete Intl.DateTimeFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatToParts;

// Not an import, which would run before the deletions.
require('intl-pluralrules');

// React Native defines it at startup, and its jest preset does not. joi's browser build reads it.
globalThis.self = globalThis;
