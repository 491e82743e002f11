import { defineTexts } from '../defineTexts';

export const mailTexts = defineTexts({
  en: {
    mail: {
      alertsSubject: (count: number) => `${count} critical battery alerts`,
      turnOff: (path: string) => `To stop these mails, turn this off in Cranklight: ${path}.`,
    },
  },
  de: {
    mail: {
      alertsSubject: (count) => `${count} kritische Batteriealarme`,
      turnOff: (path) => `So stellst du diese E-Mails in Cranklight ab: ${path}.`,
    },
  },
  it: {
    mail: {
      alertsSubject: (count) => `${count} avvisi critici sulle batterie`,
      turnOff: (path) => `Per non ricevere queste e-mail, disattiva in Cranklight: ${path}.`,
    },
  },
});
