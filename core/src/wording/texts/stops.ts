import { defineTexts } from './define';

export const stops = defineTexts({
  en: {
    itinerary: 'Itinerary',
    title: 'Stop %{position}',
    add: 'Add a stop',
    remove: 'Remove stop %{position}',
    field: 'Stop %{position}: %{field}',
    fields: { from: 'Arrival', cityId: 'City', destinationName: 'City', hotelRate: 'Hotel rate per night' },
    rateIn: 'Hotel rate in %{city}',
    rate: '%{amount} a night',
    belowHotel: 'The hotel alone comes to %{amount}',
  },
  zh: {
    itinerary: '行程',
    title: '第 %{position} 站',
    add: '添加下一站',
    remove: '删除第 %{position} 站',
    field: '第 %{position} 站：%{field}',
    fields: { from: '到达日期', cityId: '城市', destinationName: '城市', hotelRate: '每晚房价' },
    rateIn: '%{city}的酒店房价',
    rate: '每晚 %{amount}',
    belowHotel: '仅住宿就需 %{amount}',
  },
});
