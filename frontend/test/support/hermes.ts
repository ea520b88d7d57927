// Import first. Takes away what Node has and the phone's engine lacks.
const HERMES_INTL = [
  "Collator",
  "DateTimeFormat",
  "NumberFormat",
  "getCanonicalLocales",
];

for (const name of Object.getOwnPropertyNames(Intl))
  if (!HERMES_INTL.includes(name)) delete Intl[name];
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
for (const name of ["crypto", "CompressionStream", "DecompressionStream"])
  delete globalThis[name];
