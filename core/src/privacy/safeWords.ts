const WORDS = `
  a abort aborted access active add after allocation allowed already an and are argument arguments array as assign
  assignment async at attempt attempted available bad be because been before bridge buffer but by byte cache call
  callback called camera can can't cancelled cannot canvas cell character child children circular closed cluster code
  compile component components connection constant constructor context convert corrupt could count create created data
  database date decode defined delete denied depth destructure detection detections did disk does doesn't done during
  element empty end error evaluating event exceeded exist exists expected expression failed false features fetch fewer
  file filter find finite font for foreach format found from full function geometry get got has have hook hooks id
  illegal image in index infinite initialization initialize input instance instead integer into invalid is it item
  iterable iterator its json key keys lat latitude layer layout left length limit list lnglat load loaded loading locale
  location lon longitude loop lost many map maximum may memory message method minified missing module more must name nan
  native navigation navigator nested network never no node not null number object of offset on only open operation or
  out outside overflow page paint parse permission position previous promise properties property props push quota range
  react read reading ready received reduce refused rejected rejection remove render rendered rendering renders request
  required response script set setting shader should size slice source stack state status storage store string strings
  structure style supported symbol syntax text than that the this tile time timed timeout to token too true type typed
  unable uncaught undefined unexpected unhandled unknown unsupported update url valid value values variable version view
  was webgl were when while with within without worker write zoom
`;

/** The only words that a reported error message may hold: those of JavaScript engines and of the app's libraries. */
export const SAFE_WORDS: ReadonlySet<string> = new Set(WORDS.trim().split(/\s+/));
