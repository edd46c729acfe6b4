import type { Exclusion } from "@jalon/contract";
import {
  type Condition,
  EVERY_CORPORATION,
  hasEstablishmentIn,
  hasExtra,
  hasTaxAccount,
  isExtraProvincialIn,
  isIncorporatedIn,
  matchAll,
  matchNone,
} from "../vocabulary/index.ts";
import { NEW_WEST_PARTNERSHIP } from "./shared/annual-returns.ts";

export interface ExclusionDefinition extends Exclusion {
  appliesTo: Condition;
}

/** Duties that the calendar does not compute, so that an empty month is not read as a guarantee. */
export const EXCLUSION_DEFINITIONS: ExclusionDefinition[] = [
  {
    code: "licences",
    appliesTo: EVERY_CORPORATION,
    description: {
      en: "Licences, permits and business-name renewals",
      fr: "Licences, permis et renouvellements de noms commerciaux",
    },
  },
  {
    code: "workers-compensation",
    appliesTo: EVERY_CORPORATION,
    description: {
      en: "Workers’ compensation outside Québec, and provincial payroll taxes outside Québec and Ontario",
      fr: "Indemnisation des accidents du travail hors du Québec, et impôts provinciaux sur la masse salariale hors du Québec et de l’Ontario",
    },
  },
  {
    code: "provincial-sales-tax",
    appliesTo: EVERY_CORPORATION,
    description: {
      en: "Provincial sales taxes other than the QST",
      fr: "Taxes de vente provinciales autres que la TVQ",
    },
  },
  {
    code: "elections-and-objections",
    appliesTo: EVERY_CORPORATION,
    description: {
      en: "Tax elections, such as the capital dividend’s, and objections",
      fr: "Choix fiscaux, comme celui du dividende en capital, et oppositions",
    },
  },
  {
    code: "international-returns",
    appliesTo: EVERY_CORPORATION,
    description: {
      en: "NR4, T106 and T1134 returns on non-residents and foreign affiliates",
      fr: "Déclarations NR4, T106 et T1134 sur les non-résidents et les sociétés étrangères affiliées",
    },
  },
  {
    code: "closing-slips",
    appliesTo: hasTaxAccount("PAYROLL"),
    description: {
      en: "The earlier deadlines for slips when the business or its payroll stops",
      fr: "Échéances devancées des feuillets quand l’entreprise ou sa paie prend fin",
    },
  },
  {
    code: "meeting-papers",
    appliesTo: EVERY_CORPORATION,
    description: {
      en: "Sending the notice and the financial statements ahead of a meeting",
      fr: "Envoi de l’avis de convocation et des états financiers avant une assemblée",
    },
  },
  {
    code: "first-registration",
    appliesTo: EVERY_CORPORATION,
    description: {
      en: "Registering in another province or territory on starting business there",
      fr: "Enregistrement dans une autre province ou un territoire au début des activités",
    },
  },
  {
    code: "isc-disposal",
    appliesTo: isIncorporatedIn("CA_FED", "BC", "NB", "NL", "ON"),
    description: {
      en: "Erasing the details of a former individual with significant control",
      fr: "Retrait des renseignements sur un ancien particulier ayant un contrôle important",
    },
  },
  {
    code: "ab.agent-change",
    appliesTo: isIncorporatedIn("AB"),
    description: {
      en: "A change of agent for service in Alberta, which is reported at once",
      fr: "Changement de mandataire aux fins de signification en Alberta, qui se déclare sans délai",
    },
  },
  {
    code: "bc.office-change",
    appliesTo: isIncorporatedIn("BC"),
    description: {
      en: "A change of office in BC, which has no deadline and takes effect only once filed",
      fr: "Changement d’adresse en Colombie-Britannique, sans échéance, qui ne prend effet qu’une fois déposé",
    },
  },
  {
    code: "bc.isc-filing",
    appliesTo: isIncorporatedIn("BC"),
    description: {
      en: "Filing the transparency register: enacted, but not in force when last checked",
      fr: "Dépôt du registre de transparence : adopté, mais non en vigueur à la dernière vérification",
    },
  },
  {
    code: "on.isc-filing",
    appliesTo: isIncorporatedIn("ON"),
    description: {
      en: "Filing significant-control information in Ontario: enacted, but not in force when last checked",
      fr: "Dépôt des renseignements sur le contrôle important en Ontario : adopté, mais non en vigueur à la dernière vérification",
    },
  },
  {
    code: "on.extra-provincial",
    appliesTo: isExtraProvincialIn("ON"),
    description: {
      en: "Ontario’s initial return, due 60 days after starting business there",
      fr: "Rapport initial de l’Ontario, exigible 60 jours après le début des activités dans la province",
    },
  },
  {
    code: "on.eht-instalments",
    appliesTo: hasExtra("ON_EHT"),
    description: {
      en: "Employer Health Tax instalments",
      fr: "Acomptes de l’impôt-santé des employeurs",
    },
  },
  {
    code: "qc.registration",
    appliesTo: isExtraProvincialIn("QC"),
    description: {
      en: "Québec’s declaration of registration, due 60 days after starting activity there",
      fr: "Déclaration d’immatriculation au Québec, exigible 60 jours après le début des activités",
    },
  },
  {
    code: "qc.workplace",
    appliesTo: hasEstablishmentIn("QC"),
    description: {
      en: "Québec’s pay equity declaration and French-language registration",
      fr: "Déclaration en matière d’équité salariale et inscription à l’Office québécois de la langue française",
    },
  },
  {
    code: "pe.extra-provincial-renewal",
    appliesTo: isExtraProvincialIn("PE"),
    description: {
      en: "The yearly renewal in Prince Edward Island: the expiry date is on the certificate",
      fr: "Renouvellement annuel à l’Île-du-Prince-Édouard : la date d’expiration figure sur le certificat",
    },
  },
  {
    code: "sk.extra-provincial-annual",
    appliesTo: matchAll(isExtraProvincialIn("SK"), matchNone(isIncorporatedIn(...NEW_WEST_PARTNERSHIP))),
    description: {
      en: "Saskatchewan’s extraprovincial annual return: the date is on the registry’s notice",
      fr: "Rapport annuel extraprovincial de la Saskatchewan : la date figure sur l’avis du registre",
    },
  },
  {
    code: "yt.extra-provincial-annual",
    appliesTo: matchAll(isExtraProvincialIn("YT"), matchNone(isIncorporatedIn("CA_FED"))),
    description: {
      en: "Yukon’s extra-territorial annual return: the date is in the registry’s record",
      fr: "Rapport annuel extraterritorial du Yukon : la date figure au dossier du registre",
    },
  },
  {
    code: "yt.isc-filing",
    appliesTo: isIncorporatedIn("YT"),
    description: {
      en: "Any duty to send the significant-control register to Yukon’s registrar: confirm with Corporate Affairs",
      fr: "Obligation éventuelle d’envoyer le registre du contrôle important au registraire du Yukon : à confirmer auprès de lui",
    },
  },
];
