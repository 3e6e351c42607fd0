// For Jest's Node projects. The phone app has its own copy, where Metro looks for it.
module.exports = { presets: ['babel-preset-expo'] };
