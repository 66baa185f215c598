// Checks the output of `expo export --source-maps`: bytecode size, and no development code.
const fs = require('node:fs');
const path = require('node:path');

const maxBytecodeBytes = 7_000_000;
const developmentSourcePattern = /^\/?(dev|test|bench)\//;

const outputDirectory = process.argv[2];
const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json')));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const bundlePath = path.join(outputDirectory, bundle);
  const sizeBytes = fs.statSync(bundlePath).size;
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB (${path.extname(bundle)})`);
  if (bundle.endsWith('.hbc') && sizeBytes > maxBytecodeBytes) {
    throw new Error(`${platform} bytecode is ${sizeBytes} bytes; the limit is ${maxBytecodeBytes}`);
  }

  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`));
  const developmentSources = sources.filter((source) => developmentSourcePattern.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${platform} bundle contains ${developmentSources.join(', ')}`);
  }
}
