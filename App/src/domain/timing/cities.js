/** City centres in degrees east (model-labelled), with the present offset outside daylight saving. */
export const CITIES = [
  { nameEn: 'Beijing', nameZh: '北京', longitude: 116.4, utcOffsetMinutes: 480 },
  { nameEn: 'Shanghai', nameZh: '上海', longitude: 121.47, utcOffsetMinutes: 480 },
  { nameEn: 'Guangzhou', nameZh: '广州', longitude: 113.26, utcOffsetMinutes: 480 },
  { nameEn: 'Shenzhen', nameZh: '深圳', longitude: 114.06, utcOffsetMinutes: 480 },
  { nameEn: 'Tianjin', nameZh: '天津', longitude: 117.2, utcOffsetMinutes: 480 },
  { nameEn: 'Chongqing', nameZh: '重庆', longitude: 106.55, utcOffsetMinutes: 480 },
  { nameEn: 'Chengdu', nameZh: '成都', longitude: 104.07, utcOffsetMinutes: 480 },
  { nameEn: 'Wuhan', nameZh: '武汉', longitude: 114.31, utcOffsetMinutes: 480 },
  { nameEn: 'Xi’an', nameZh: '西安', longitude: 108.94, utcOffsetMinutes: 480 },
  { nameEn: 'Nanjing', nameZh: '南京', longitude: 118.8, utcOffsetMinutes: 480 },
  { nameEn: 'Hangzhou', nameZh: '杭州', longitude: 120.16, utcOffsetMinutes: 480 },
  { nameEn: 'Changsha', nameZh: '长沙', longitude: 112.94, utcOffsetMinutes: 480 },
  { nameEn: 'Zhengzhou', nameZh: '郑州', longitude: 113.63, utcOffsetMinutes: 480 },
  { nameEn: 'Jinan', nameZh: '济南', longitude: 117, utcOffsetMinutes: 480 },
  { nameEn: 'Fuzhou', nameZh: '福州', longitude: 119.3, utcOffsetMinutes: 480 },
  { nameEn: 'Kunming', nameZh: '昆明', longitude: 102.71, utcOffsetMinutes: 480 },
  { nameEn: 'Nanning', nameZh: '南宁', longitude: 108.37, utcOffsetMinutes: 480 },
  { nameEn: 'Shenyang', nameZh: '沈阳', longitude: 123.43, utcOffsetMinutes: 480 },
  { nameEn: 'Harbin', nameZh: '哈尔滨', longitude: 126.63, utcOffsetMinutes: 480 },
  { nameEn: 'Lanzhou', nameZh: '兰州', longitude: 103.83, utcOffsetMinutes: 480 },
  { nameEn: 'Lhasa', nameZh: '拉萨', longitude: 91.14, utcOffsetMinutes: 480 },
  { nameEn: 'Ürümqi', nameZh: '乌鲁木齐', longitude: 87.62, utcOffsetMinutes: 480 },
  { nameEn: 'Hong Kong', nameZh: '香港', longitude: 114.17, utcOffsetMinutes: 480 },
  { nameEn: 'Macau', nameZh: '澳门', longitude: 113.54, utcOffsetMinutes: 480 },
  { nameEn: 'Taipei', nameZh: '台北', longitude: 121.56, utcOffsetMinutes: 480 },
  { nameEn: 'Tokyo', nameZh: '东京', longitude: 139.69, utcOffsetMinutes: 540 },
  { nameEn: 'Seoul', nameZh: '首尔', longitude: 126.98, utcOffsetMinutes: 540 },
  { nameEn: 'Singapore', nameZh: '新加坡', longitude: 103.82, utcOffsetMinutes: 480 },
  { nameEn: 'Kuala Lumpur', nameZh: '吉隆坡', longitude: 101.69, utcOffsetMinutes: 480 },
  { nameEn: 'Bangkok', nameZh: '曼谷', longitude: 100.5, utcOffsetMinutes: 420 },
  { nameEn: 'Hanoi', nameZh: '河内', longitude: 105.85, utcOffsetMinutes: 420 },
  { nameEn: 'Jakarta', nameZh: '雅加达', longitude: 106.85, utcOffsetMinutes: 420 },
  { nameEn: 'Manila', nameZh: '马尼拉', longitude: 120.98, utcOffsetMinutes: 480 },
  { nameEn: 'Kathmandu', nameZh: '加德满都', longitude: 85.32, utcOffsetMinutes: 345 },
  { nameEn: 'Delhi', nameZh: '德里', longitude: 77.21, utcOffsetMinutes: 330 },
  { nameEn: 'Dubai', nameZh: '迪拜', longitude: 55.27, utcOffsetMinutes: 240 },
  { nameEn: 'Tehran', nameZh: '德黑兰', longitude: 51.39, utcOffsetMinutes: 210 },
  { nameEn: 'Tel Aviv', nameZh: '特拉维夫', longitude: 34.78, utcOffsetMinutes: 120 },
  { nameEn: 'Istanbul', nameZh: '伊斯坦布尔', longitude: 28.98, utcOffsetMinutes: 180 },
  { nameEn: 'Moscow', nameZh: '莫斯科', longitude: 37.62, utcOffsetMinutes: 180 },
  { nameEn: 'Berlin', nameZh: '柏林', longitude: 13.4, utcOffsetMinutes: 60 },
  { nameEn: 'Rome', nameZh: '罗马', longitude: 12.5, utcOffsetMinutes: 60 },
  { nameEn: 'Zurich', nameZh: '苏黎世', longitude: 8.54, utcOffsetMinutes: 60 },
  { nameEn: 'Amsterdam', nameZh: '阿姆斯特丹', longitude: 4.9, utcOffsetMinutes: 60 },
  { nameEn: 'Paris', nameZh: '巴黎', longitude: 2.35, utcOffsetMinutes: 60 },
  { nameEn: 'Madrid', nameZh: '马德里', longitude: -3.7, utcOffsetMinutes: 60 },
  { nameEn: 'London', nameZh: '伦敦', longitude: -0.13, utcOffsetMinutes: 0 },
  { nameEn: 'Lisbon', nameZh: '里斯本', longitude: -9.14, utcOffsetMinutes: 0 },
  { nameEn: 'Cairo', nameZh: '开罗', longitude: 31.24, utcOffsetMinutes: 120 },
  { nameEn: 'Johannesburg', nameZh: '约翰内斯堡', longitude: 28.05, utcOffsetMinutes: 120 },
  { nameEn: 'New York', nameZh: '纽约', longitude: -74.01, utcOffsetMinutes: -300 },
  { nameEn: 'Toronto', nameZh: '多伦多', longitude: -79.38, utcOffsetMinutes: -300 },
  { nameEn: 'Chicago', nameZh: '芝加哥', longitude: -87.63, utcOffsetMinutes: -360 },
  { nameEn: 'Denver', nameZh: '丹佛', longitude: -104.99, utcOffsetMinutes: -420 },
  { nameEn: 'Los Angeles', nameZh: '洛杉矶', longitude: -118.24, utcOffsetMinutes: -480 },
  { nameEn: 'San Francisco', nameZh: '旧金山', longitude: -122.42, utcOffsetMinutes: -480 },
  { nameEn: 'Vancouver', nameZh: '温哥华', longitude: -123.12, utcOffsetMinutes: -480 },
  { nameEn: 'Honolulu', nameZh: '檀香山', longitude: -157.86, utcOffsetMinutes: -600 },
  { nameEn: 'Mexico City', nameZh: '墨西哥城', longitude: -99.13, utcOffsetMinutes: -360 },
  { nameEn: 'São Paulo', nameZh: '圣保罗', longitude: -46.63, utcOffsetMinutes: -180 },
  { nameEn: 'Buenos Aires', nameZh: '布宜诺斯艾利斯', longitude: -58.38, utcOffsetMinutes: -180 },
  { nameEn: 'Sydney', nameZh: '悉尼', longitude: 151.21, utcOffsetMinutes: 600 },
  { nameEn: 'Melbourne', nameZh: '墨尔本', longitude: 144.96, utcOffsetMinutes: 600 },
  { nameEn: 'Auckland', nameZh: '奥克兰', longitude: 174.76, utcOffsetMinutes: 720 },
];

function toSearchKey(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s'’-]/g, '');
}

/** Returns the cities whose name in either language contains `query`, ignoring case and accents. */
export function searchCities(query) {
  const queryKey = toSearchKey(query).replace(/(.)市$/, '$1');
  return CITIES.filter(
    (city) => toSearchKey(city.nameEn).includes(queryKey) || city.nameZh.includes(queryKey),
  );
}
