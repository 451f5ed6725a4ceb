// Makes Metro load each module at its first use, so the first screen does not wait for the rest.
function withInlineRequires(config) {
  const getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return { ...config, transformer: { ...config.transformer, getTransformOptions } };
}

module.exports = { withInlineRequires };
