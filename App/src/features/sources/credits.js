const toRepositoryLink = (repository) => ({
  label: repository,
  url: `https://github.com/${repository}`,
});

const toLicenceLink = (label, path) => ({ label, url: `https://creativecommons.org/${path}/` });

const CC0 = toLicenceLink('CC0 1.0', 'publicdomain/zero/1.0');
const CC_BY = toLicenceLink('CC BY 4.0', 'licenses/by/4.0');
const CC_BY_SA = toLicenceLink('CC BY-SA 4.0', 'licenses/by-sa/4.0');
const CC_BY_SA_JAPAN = toLicenceLink('CC BY-SA 2.1 JP', 'licenses/by-sa/2.1/jp');

/** The links of each transcription. Its key also names its credit line in the locale files. */
export const TRANSCRIPTION_LINKS = {
  jicheng: [
    { label: 'jicheng.tw', url: 'https://jicheng.tw' },
    toRepositoryLink('elshi/qingnang'),
    CC0,
  ],
  yoon: [toRepositoryLink('flyingtext/evidence-based-korean-medicine'), CC_BY],
  kanripo: [toRepositoryLink('kanripo/KR3e0037'), CC_BY_SA],
};

export const TRANSCRIPTION_IDS_BY_BOOK = {
  lingshu: ['jicheng'],
  jiayi: ['yoon'],
  dacheng: ['jicheng'],
  zisheng: ['kanripo', 'yoon'],
  daquan: ['yoon'],
  wendui: ['yoon'],
  juying: ['yoon'],
  suwen: ['jicheng'],
};

/** The other sections of the screen. Each id names a title and a text in the locale files. */
export const CREDIT_SECTIONS = [
  {
    id: 'anatomy',
    credits: [
      { id: 'bodyMesh', links: [toRepositoryLink('makehumancommunity/makehuman'), CC0] },
      { id: 'measurements', links: [CC_BY, CC_BY_SA_JAPAN] },
    ],
  },
  {
    id: 'standards',
    credits: [
      { id: 'pointStandards', links: [] },
      { id: 'calendar', links: [] },
    ],
  },
  {
    id: 'typography',
    credits: [
      { id: 'fonts', links: [{ label: 'SIL OFL 1.1', url: 'https://openfontlicense.org' }] },
      { id: 'icons', links: [{ label: 'lucide.dev', url: 'https://lucide.dev' }] },
    ],
  },
];
