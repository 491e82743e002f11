/* global __dirname */
const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { transformer: phone } = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phone.getTransformOptions;

module.exports = { ...config, watchFolders: [dirname(__dirname)] };
