#!/usr/bin/env node
import '../server/dist/cli.js';
