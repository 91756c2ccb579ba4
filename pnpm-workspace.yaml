packages:
  - apps/*
  - packages/*

# Every binary we need ships inside its package, so no install script has to run.
onlyBuiltDependencies: []
ignoreDepScripts: true
