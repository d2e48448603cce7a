/** How a site says that a search, or a page past its last, has found nothing. */
export const NOTHING_FOUND =
  /\b(?:(?:no|0) (?:more |matching |further )?(?:vehicle|car|result|record|match|item|inventory|data|entr|listing|product)|nothing (?:was )?found|nothing (?:more |else )?to show|(?:did not|didn't|could not|couldn't) (?:find|match) any|end of (?:the )?(?:list|results|inventory))/i;

/** The name of a list, beside the inventory, of vehicles that are not in the yard. */
export const NOT_IN_YARD =
  /^\W*(?:(?:recently|just|already|cars|vehicles)[ _-]?)*(?:sold|crushed|removed|archived|coming.?soon|incoming)/i;
