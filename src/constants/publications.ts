interface Publication {
  /** The name under which `METRIC_EXPLANATIONS` cites the publication. */
  shortCitation: string;
  journalReference: string;
  doi: string;
}

export const PUBLICATIONS: readonly Publication[] = [
  {
    shortCitation: 'ESPEN and EASO 2022',
    journalReference: 'Obesity Facts 15:321',
    doi: '10.1159/000521241',
  },
  {
    shortCitation: 'Gallagher 2000',
    journalReference: 'American Journal of Clinical Nutrition 72:694',
    doi: '10.1093/ajcn/72.3.694',
  },
  {
    shortCitation: 'Janssen 2000',
    journalReference: 'Journal of Applied Physiology 89:465',
    doi: '10.1152/jappl.2000.89.2.465',
  },
  {
    shortCitation: 'Jebb 2000',
    journalReference: 'British Journal of Nutrition 83:115',
    doi: '10.1017/S0007114500000155',
  },
  {
    shortCitation: 'Kyle 2003',
    journalReference: 'Nutrition 19:597',
    doi: '10.1016/S0899-9007(03)00061-3',
  },
  {
    shortCitation: 'Mifflin 1990',
    journalReference: 'American Journal of Clinical Nutrition 51:241',
    doi: '10.1093/ajcn/51.2.241',
  },
  {
    shortCitation: 'Ofenheimer 2020',
    journalReference: 'European Journal of Clinical Nutrition 74:1181',
    doi: '10.1038/s41430-020-0596-5',
  },
  {
    shortCitation: 'Pace and Rathbun 1945',
    journalReference: 'Journal of Biological Chemistry 158:685',
    doi: '10.1016/S0021-9258(19)51345-X',
  },
];
