// A fixed seed makes every fast-check property test reproducible.
require('fast-check').configureGlobal({ seed: 20270110 });
