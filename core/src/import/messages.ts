/** The English for each problem. `{{name}}` stands for one of its details. */
export const PROBLEM_MESSAGES = {
  fileEmpty: 'There is nothing to import: it is empty.',
  fileTooLarge: 'It is larger than {{megabytes}} MB. Split it into parts.',
  fileUnsupported:
    'This kind of file cannot be read here. Save it as CSV UTF-8, without a password.',
  notUtf8:
    'The text is not UTF-8. Open it in a spreadsheet and save it as "CSV UTF-8".',
  zipDamaged: 'The file is damaged or incomplete. Save or download it again.',
  zipUnsupported:
    'The zip has a password or an unusual compression. Unpack it, and zip it again plainly.',
  tooManyFiles: 'The zip holds more than {{limit}} files. Zip the feed alone.',
  inflatedTooLarge:
    'It unpacks to more than {{megabytes}} MB. Split it into parts.',
  tooManyRows: 'It has more than {{limit}} rows. Split it into parts.',
  tooManyCells:
    'It spans more than {{limit}} cells. Delete stray cells, or split it into parts.',
  tooManyRoutes: 'That makes more than {{limit}} routes. Import fewer.',
  tooManyGroups: 'That makes more than {{limit}} groups. Use fewer.',
  tooManyFares: 'It has more than {{limit}} fares. Split it into parts.',
  tooManyStages:
    '"{{route}}" has more than {{limit}} stops, so it cannot be imported. Split the route.',
  tooFewStages:
    '"{{route}}" has fewer than two stops, so it cannot be imported.',
  moreProblems: 'There are more problems like those above: {{total}} in all.',

  quoteUnclosed:
    'A quotation mark is out of place. Remove it, or put the whole cell in quotes and double the ones inside.',
  layoutUnknown:
    'No stop list or fare chart was found. Add a header row, such as "Stop, Latitude, Longitude" or "From, To, Fare", or name the same stops along the top and the side.',
  columnMissing: 'There is no "{{column}}" column. Add it to the header row.',
  columnRepeated:
    '"{{first}}" and "{{second}}" name the same column. Remove or rename one.',
  fareColumnIgnored:
    'The "{{column}}" column was not read. Import fares as a chart, or as From, To, Fare rows.',
  noRows: 'There are no rows below the header.',
  rowTooWide:
    'The row has more cells than the header, ending in "{{value}}". Put names and numbers that hold a comma in quotes.',
  rowSkipped:
    '"{{value}}" was taken for a title, a note or a total, and left out.',
  readAsStop:
    '"{{value}}" was read as the name of one stop. If it is not, start the list with a header row that has a "Stop" column.',
  cellEmpty: 'The "{{column}}" cell is empty. Fill it in, or delete the row.',
  stopUnnamed: 'A stop has no name here. Fill it in.',
  nameTooLong: '"{{value}}" is longer than {{limit}} characters. Shorten it.',

  orderInvalid: '"{{value}}" is not a stop number. Write 1, 2, 3 and so on.',
  orderRepeated:
    'Stop number {{value}} is also in row {{otherRow}}. Give each stop of a route its own number, and each direction its own route.',
  latitudeInvalid:
    '"{{value}}" is not a latitude. Write decimal degrees from -90 to 90, such as 14.5995.',
  longitudeInvalid:
    '"{{value}}" is not a longitude. Write decimal degrees from -180 to 180, such as 120.9842.',
  coordinatesHalf: 'Give "{{name}}" both latitude and longitude, or neither.',
  coordinatesMissing: '"{{name}}" has no coordinates here.',
  radiusInvalid:
    '"{{value}}" is not a radius. Write whole metres from {{min}} to {{max}}.',

  fareInvalid:
    '"{{value}}" is not a fare. Write an amount such as {{example}}, or a dash for no fare.',
  fareAmbiguous:
    '"{{value}}" could mean thousands or decimals. Write it without a thousands mark, like {{example}}.',
  fareDecimals:
    '"{{value}}" has more decimals than {{currency}} has. Round it, like {{example}}.',
  fareTooLarge: '"{{value}}" is too large for a fare.',
  fareConflict:
    'The fare from "{{from}}" to "{{to}}" is {{value}} here, and another in row {{otherRow}}. Keep one of them.',
  currencyDiffers:
    'The fare is in {{found}}, but your currency is {{currency}}. Change your currency, or the fares in the file.',
  faresMissing: '"{{route}}" lacks {{missing}} of its {{total}} fares.',
  fareWithoutStop:
    '"{{value}}" is in a column that has no stop. Name the stop, or put numbers that hold a comma in quotes.',
  chartNameUnpaired:
    '"{{name}}" is on only one side of the chart. Name each stop the same way along the top and the side.',
  orderGuessed:
    'The rows do not settle the order of the stops of "{{route}}". Check it, or import its stop list first.',
  pasteTooLarge:
    'The cells ({{rows}} by {{columns}}) do not fit the grid from here. Paste them further up or to the left, without stop names.',

  feedFileMissing:
    'The zip has no {{file}}, so it is not a whole GTFS feed. If it holds another zip or a CSV file, unpack it and choose that.',
  severalFeeds: 'The zip holds several GTFS feeds. Zip each one on its own.',
  feedHasNoRoutes: 'The feed has no trip that can become a route.',
  referenceUnknown:
    '{{column}} "{{value}}" is not in {{file}}, so the rows that name it were left out.',
  idRepeated: '{{column}} "{{value}}" is there twice. The first was used.',
  sequenceRepeated:
    'Trip "{{trip}}" has stop_sequence {{value}} twice. Those stops keep the order of their rows.',
  zonesAlike:
    '"{{zone}}" and "{{other}}" are two fare zones. If they are one, spell it one way.',
  fareWithoutRules:
    'Fare "{{fare}}" has no rule, so it is used only where no other fare applies.',
  faresV2Ignored:
    'Fares in fare_products.txt are not read. Add fare_attributes.txt, or set the fares after importing.',

  stopUnmatched:
    '"{{name}}" is not a stop of "{{route}}", so its fares were left out. Spell it as the route does.',
  chartUnmatched:
    'The chart names fewer than two stops of "{{route}}". Choose another route, or spell the stops as it does.',
  stopRemoved: '"{{name}}" and its fares will be removed from "{{route}}".',
  oneRouteExpected:
    'It holds {{total}} routes, and only one can go into this route.',
  routeNotInFeed:
    '"{{route}}" is no longer in the feed. It stays until you delete it.',
  routesUnpriced:
    'Routes without fares: {{total}}. They sell no tickets until fares are set.',
} as const;

export type ProblemCode = keyof typeof PROBLEM_MESSAGES;
