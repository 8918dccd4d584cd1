/** The English words that are neither a noun that a quantity describes nor an adjective before it. */
export const FUNCTION_WORDS = new Set(
  (
    'a about above abroad across after again against ago ahead all alone along already amid among an and apart ' +
    'apiece are around as at away back because been before behind below between beyond both but by came can come ' +
    'comes compared could covers deep depending despite did does down due during each earlier east even every extra ' +
    'fell fewer five following for four friday from go goes had has have he heavier her here high higher his i if ' +
    'in includes including instead into is it its just larger last later left less lighter long longer lost lower ' +
    'made make makes may means might monday more most must near next north not now of off old on once one onto or ' +
    'out outright outside over overall overnight paid past per plus represents said saturday she short shorter ' +
    'should since six so south spent sunday tall ten than that the then there they thick this though three through ' +
    'throughout thursday to today took total toward towards tuesday two under unless until up upfront upon using ' +
    'versus via was we wednesday went were west when where whereas which while who wide will with within without ' +
    'worldwide worth would x yesterday yet you'
  ).split(' '),
);
