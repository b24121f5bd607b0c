export const scanner = {
  title: 'Scan',
  open: 'Scan a kennel card or microchip',
  instructions: 'Point the camera at a kennel card or a microchip’s barcode.',
  noMatchTitle: 'No animal matches {{code}}',
  noMatchMessage: 'It is not the microchip, ID or name of any of your animals.',
  unknownCode: 'That is not a kennel card or a microchip label.',
};
