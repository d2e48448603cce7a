# Words that people type around a vehicle. Lower case, separated by spaces. Model-labelled.

# Never a reason to doubt a reading. Some are in names too (Honda Fit, Town Car), and count as one
# only when no other model is spelled out. A plural with -s needs no entry.
asides: >
  a about after all also an any anybody anyone anything are around as asap at available be before
  between both build but buy buying by can cash cheap clean color colour complete condition could do does donor
  early etc few find fit for found from full get good got has have help hey hi i if im in into is iso
  it its just late lf like local look looking low me mid my near nearby need needed needing nice obo
  of off oem ok old on one only original other out pair parting please pls preferably project pull
  pulled rebuild replace replacement rust sale same search searching seeking set should similar some
  someone stock swap swapped thank thanks that the these this to used want wanted wanting what
  where which who whole will with work working would wrecked wtb yard junkyard you
  part car truck vehicle van vin wagon year yr model gen generation style series body new gm
  left right front rear back driver passenger pass side upper lower inner outer center lh rh long short
  big small hard soft high heavy duty half double single crew quad ext extended dually stepside fleetside
  auto automatic manual stick shift speed spd cvt
  abs ac actuator adapter air airbag alloy alternator aluminum amp antenna arm armrest assembly axle
  badge bag ball band bar battery bcm bearing bed belt bench bezel block blower board bolt booster box
  brace bracket brake bucket bumper bushing button cab cable caliper camera canopy cap carb carburetor
  carpet case cat catalytic cd changer chrome clip cloth cluster clutch coil column compressor
  computer condenser connector console control converter coolant cooler core corner cover cowl cradle
  crank crankshaft crossmember cruise cup cylinder dash dashboard deck diff differential disc
  distributor dohc door drive driveline driveshaft drivetrain drum ecm ecu egr electric emblem end engine
  exhaust fan fascia fender filler flare floor flywheel fob fog frame fuel fuse gas gasket gauge gear
  gearbox glass glove grill grille guard handle hardtop harness hatch head header headlamp headlight
  headliner headrest heated heater hinge hitch holder hood horn hose housing hub hubcap ignition
  injector instrument intake intercooler interior jack joint key kit knob knuckle lamp latch leather
  lens lid lift liftgate light line liner lip lock locker longblock manifold mat mile mirror module
  molding moonroof motor mount muffler nav nose oil pad paint pan panel pcm pedal pillar pinion pipe piston
  plate player plug posi power pulley pump quarter rack radiator radio rail ratio regulator relay
  reservoir rim rocker rod roof rotor row running seat seatbelt sensor shaft shell shifter shock
  shortblock shroud skirt sliding sohc spare spark speaker spindle spoiler spring starter steel steering
  step stereo strut subframe sunroof supercharged supercharger support suspension sway switch tail
  tailgate taillamp taillight tank tcm third throttle tire tonneau top topper torque tow trailer trans
  transaxle transfer tranny transmission tray trim trunk turbo unit valance valve vent visor water
  wheel window windshield wing wiper wire wiring

# Trim levels beyond the catalogue's own list. Like those, they are reported as not used.
trims: >
  aero amg eddie bauer exl express fx4 gxp gsr hd king ranch laramie n nismo off-road overland prerunner r sahara sls spyder sr5 trd type x xrs xt z z71 zr2

# Read as neither a name, a year nor an attribute, though a part of each looks like one.
phrases: >
  10-bolt 12-bolt 14-bolt 12-valve 16-valve 20-valve 24-valve 32-valve 12-volt 15-passenger
  air-box battery-charger bolt-on bolt-pattern cd-changer cd-player cd-radio compass-mirror flex-pipe flex-plate fuse-box glove-box heater-box heater-element
  leaf-pack leaf-spring mini-spare pilot-bearing rally-wheel ram-air smart-key spark-plug steering-box
  super-charger that-fit to-fit turbo-charger will-fit would-fit

# After a number, these make it a measure: 16 inch, 31 spline.
units: >
  buck dollar feet foot ft gal gallon hp inch inche k km lb mi mile mm obo psi spline teeth tooth watt
# After one digit, these make it a count. After two, it is more likely a year: "97 speed sensor".
counts: bolt lug piece pin spd speed spoke
# Before a number, these do: Dana 44.
labels: dana row size qty
# After a number such as 16, these make it a diameter.
wheels: alloy hubcap rim steelie tire wheel
# After a number such as 6.5, these make it something other than an engine's size.
sizedParts: axle bed box diff differential gear ratio rear-end rearend speaker
# After a color, these make it the color of something other than the paint.
trimmings: carpet cloth console dash interior leather rim seat top vinyl wheel
# Beside LS or 350, these make it an engine.
engineWords: block engine longblock motor swap
