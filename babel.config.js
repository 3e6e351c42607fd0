// For Jest, whose sandbox has no `import()`. Metro reads the phone app's own config.
module.exports = { presets: ['babel-preset-expo'], plugins: ['@babel/plugin-transform-dynamic-import'] };
