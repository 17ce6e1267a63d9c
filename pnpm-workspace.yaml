verifyDepsBeforeRun: install
ignoredBuiltDependencies:
  - '@swc/core'
  - esbuild
  - unrs-resolver
# pdf.js draws pages with this; only text is read here.
ignoredOptionalDependencies:
  - '@napi-rs/canvas'
