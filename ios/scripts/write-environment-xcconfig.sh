#!/bin/sh
# Turns .env.native into Environment.xcconfig, which Config.xcconfig includes.
set -e
cd "$(dirname "$0")/../.."

if [ ! -f .env.native ]; then
  echo "error: .env.native is missing. Copy .env.native.example to .env.native." >&2
  exit 1
fi
ENVFILE=.env.native ruby node_modules/react-native-config/ios/ReactNativeConfig/BuildXCConfig.rb . ios/Environment.xcconfig
