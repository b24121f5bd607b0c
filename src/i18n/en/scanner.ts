export const scanner = {
  title: 'Scan',
  open: 'Scan a kennel card or microchip',
  instructions: 'Point the camera at a kennel card or a microchip’s barcode.',
  typeTitle: 'Type a microchip or ID',
  typeMessage:
    'This browser cannot scan with the camera. A handheld scanner works here, for kennel cards too.',
  noMatchTitle: 'No animal matches {{code}}',
  noMatchMessage: 'It is not the microchip, ID or name of any of your animals.',
  unknownCode: 'That is not a kennel card or a microchip label.',
};
