import * as initial from './001-initial';
import * as lastingSeq from './002-lasting-seq';

export const MIGRATIONS = { '001-initial': initial, '002-lasting-seq': lastingSeq };
