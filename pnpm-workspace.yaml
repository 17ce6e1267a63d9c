ignoredBuiltDependencies:
  - '@swc/core'
  - esbuild
  - unrs-resolver
# pdf.js draws pages with this; only text is read here.
ignoredOptionalDependencies:
  - '@napi-rs/canvas'
patchedDependencies:
  pdfjs-dist: patches/pdfjs-dist.patch
verifyDepsBeforeRun: install
