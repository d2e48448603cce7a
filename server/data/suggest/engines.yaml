# Engines by the names that owners use. Model-labelled. A code that the VIN table holds, such as K24
# or LM7, needs no entry.
#
# names    As typed, in any case or spacing. Of entries that share one, a typed size picks the first
#          that has it; with no size, the last stands.
# makes    Who used it. Beside another make the name is not read. With none, these are searched.
# anyMake  Its attributes alone tell it apart, so no make is set.
# model    What "2nd gen" beside it means.

- {
    names: [LS, LSx],
    makes: &gm [Chevrolet, GMC, Cadillac],
    anyMake: true,
    liters: 4.8 5.3,
    cylinders: 8,
  }
- { names: [LS, LSx], makes: [Chevrolet, Pontiac, Cadillac], liters: 5.7 7.0, cylinders: 8 }
- {
    names: [LS, LSx],
    makes: *gm,
    anyMake: true,
    liters: 4.8 5.3 6.0 6.2,
    cylinders: 8,
    fuel: Gasoline,
  }
- { names: [LS1, LS6], makes: [Chevrolet, Pontiac, Cadillac], liters: 5.7, cylinders: 8 }
- { names: [LS2], makes: [Chevrolet, Pontiac, Cadillac, Saab], liters: 6.0, cylinders: 8 }
- {
    names: [LS3, L92, L99, L94],
    makes: [Chevrolet, GMC, Cadillac, Pontiac],
    liters: 6.2,
    cylinders: 8,
  }
- { names: [LS4], makes: [Chevrolet, Pontiac, Buick], liters: 5.3, cylinders: 8 }
- { names: [LT1], makes: [Chevrolet, Pontiac, Buick, Cadillac], liters: 5.7, cylinders: 8 }
- { names: [Vortec, Vortech], makes: &trucks [Chevrolet, GMC] }
- { names: [Vortec 4200, 4200, Atlas 4200], makes: *trucks, liters: 4.2 }
- { names: [Vortec 4300, 4300], makes: *trucks, liters: 4.3 }
- { names: [Vortec 4800, 4800], makes: *trucks, liters: 4.8 }
- { names: [Vortec 5300, 5300], makes: *trucks, liters: 5.3 }
- { names: [Vortec 5700, 5700, 350], makes: *trucks, liters: 5.7, cylinders: 8 }
- { names: [Vortec 6000, 6000], makes: *trucks, liters: 6.0 }
- { names: [Vortec 8100, 8100, 496], makes: *trucks, liters: 8.1 }
- { names: [305], makes: *trucks, liters: 5.0, cylinders: 8 }
- { names: [454], makes: *trucks, liters: 7.4, cylinders: 8 }
- { names: [SBC], makes: *trucks, liters: 4.6 5.0 5.4 5.7, cylinders: 8 }
- { names: [BBC], makes: *trucks, liters: 6.5 6.6 7.0 7.4 8.1, cylinders: 8, fuel: Gasoline }
- { names: [Duramax, Dmax], makes: *trucks, fuel: Diesel }
- { names: [LB7, LLY, LBZ, LMM, LML, L5P], makes: *trucks, liters: 6.6, fuel: Diesel }
- { names: [3100], makes: &cars [Chevrolet, Buick, Pontiac, Oldsmobile], liters: 3.1 }
- { names: [3400], makes: *cars, liters: 3.4 }
- { names: [3800, L36, L67], makes: [Buick, Pontiac, Chevrolet, Oldsmobile], liters: 3.8 }
- { names: [Ecotec], makes: [Chevrolet, Pontiac, Saturn, Buick, GMC], cylinders: 4 }
- { names: [Northstar], makes: [Cadillac, Buick, Pontiac], liters: 4.4 4.6, cylinders: 8 }

- { names: [Power Stroke, PSD], makes: [Ford], model: F-250, fuel: Diesel }
- { names: [IDI], makes: [Ford], liters: 6.9 7.3, fuel: Diesel }
- { names: [Triton], makes: &ford [Ford], liters: 4.6 5.4 6.8 }
- { names: [EcoBoost], makes: *ford, liters: 1.0 1.5 1.6 2.0 2.3 2.7 3.0 3.5 }
- { names: [Coyote], makes: *ford, liters: 5.0, cylinders: 8 }
- { names: [Zetec], makes: *ford, liters: 2.0 }
- { names: [Vulcan], makes: *ford, liters: 3.0 }
- { names: [289], makes: *ford, liters: 4.7, cylinders: 8 }
- { names: [302], makes: *ford, liters: 5.0, cylinders: 8 }
- {
    names: [351, 351W, 351C, 351M, 351 Windsor, 351 Cleveland],
    makes: *ford,
    liters: 5.8,
    cylinders: 8,
  }
- { names: [390], makes: *ford, liters: 6.4, cylinders: 8 }
- { names: [460], makes: *ford, liters: 7.5, cylinders: 8 }
- { names: [300], makes: *ford, liters: 4.9, cylinders: 6 }

- { names: [Hemi], makes: &mopar [Dodge, Chrysler, Jeep], liters: 5.7 6.1 6.2 6.4, cylinders: 8 }
- { names: [Cummins, Cummings], makes: [Dodge], model: Ram, fuel: Diesel }
- { names: [6BT, 12v Cummins, 24v Cummins], makes: [Dodge], model: Ram, liters: 5.9, fuel: Diesel }
- { names: [Pentastar], makes: *mopar, liters: 3.2 3.6, cylinders: 6 }
- { names: [318], makes: *mopar, liters: 5.2, cylinders: 8 }
- { names: [360], makes: *mopar, liters: 5.9, cylinders: 8 }
- { names: [440], makes: [Dodge, Chrysler, Plymouth], liters: 7.2, cylinders: 8 }

- { names: [TDI], makes: &vw [Volkswagen, Audi], fuel: Diesel }
- { names: [ALH, BEW, BRM, AHU], makes: [Volkswagen], liters: 1.9, fuel: Diesel }
- { names: [VR6], makes: *vw, liters: 2.8 3.2 3.6, cylinders: 6 }
- { names: [M20], makes: &bmw [BMW], liters: 2.5 2.7, cylinders: 6 }
- { names: [M50], makes: *bmw, liters: 2.5, cylinders: 6 }
- { names: [M52], makes: *bmw, liters: 2.5 2.8, cylinders: 6 }
- { names: [M54], makes: *bmw, liters: 2.5 3.0, cylinders: 6 }
- { names: [S52, S54], makes: *bmw, liters: 3.2, cylinders: 6 }
- { names: [N52, N54, N55], makes: *bmw, liters: 3.0, cylinders: 6 }
- { names: [M60, M62, N62], makes: *bmw, liters: 4.0 4.4 4.6 4.8, cylinders: 8 }
- {
    names: [OM617, OM606, OM603, OM642],
    makes: &mercedes [Mercedes-Benz],
    liters: 3.0,
    fuel: Diesel,
  }
- { names: [M113], makes: *mercedes, liters: 4.3 5.0 5.4, cylinders: 8 }

- { names: [K-series], makes: [Honda, Acura], anyMake: true, codes: K20 K24 }
- { names: [J-series], makes: [Honda, Acura], anyMake: true, codes: J30 J32 J35 J37 }
- { names: [EJ20, EJ205, FA20, FB20], makes: &subaru [Subaru], liters: 2.0 }
- { names: [EJ22], makes: *subaru, liters: 2.2 }
- { names: [EJ25, EJ251, EJ253, EJ255, EJ257, FB25], makes: *subaru, liters: 2.5 }
- { names: [EZ30], makes: *subaru, liters: 3.0 }
- { names: [EZ36], makes: *subaru, liters: 3.6 }
- { names: [4G63, 4G63T, 4B11], makes: [Mitsubishi, Eagle], liters: 2.0 }
- { names: [4G64, 4G69], makes: [Mitsubishi], liters: 2.4 }
- { names: [6G72], makes: [Mitsubishi], liters: 3.0 }
- { names: [13B, Renesis], makes: [Mazda], liters: 1.3 }
- { names: [VQ40, VQ40DE], makes: [Nissan], liters: 4.0 }
