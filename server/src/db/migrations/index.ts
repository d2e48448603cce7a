import * as initial from './001-initial';
import * as lastingSeq from './002-lasting-seq';
import * as attributesAndStays from './003-attributes-and-stays';

export const MIGRATIONS = {
  '001-initial': initial,
  '002-lasting-seq': lastingSeq,
  '003-attributes-and-stays': attributesAndStays,
};
