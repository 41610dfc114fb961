import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceKm } from '../distance.js';
import { CITIES, findCity, searchCities } from './index.js';

const namesFor = (query) => searchCities(query).map(({ name }) => name);

test('a city is found however it is written', () => {
  for (const typed of [
    '上海',
    '上海市',
    ' 上 海 ',
    'Shanghai',
    'SHANG HAI',
    'ｓｈａｎｇｈａｉ',
    'Shanghai City',
  ]) {
    assert.equal(findCity(typed)?.name, '上海', typed);
  }
  const others = {
    廣州: '广州',
    "Xi'an": '西安',
    Harbin: '哈尔滨',
    haerbin: '哈尔滨',
    lvliang: '吕梁',
    延边州: '延边',
    延边朝鲜族自治州: '延边',
  };
  for (const [typed, name] of Object.entries(others))
    assert.equal(findCity(typed)?.name, name, typed);
});

test('what names no city finds none', () => {
  for (const typed of ['', undefined, '上', '海南', '仙桃', 'constructor'])
    assert.equal(findCity(typed), undefined);
});

test('of two cities that sound alike the larger is meant, and search offers both', () => {
  assert.equal(findCity('Suzhou').name, '苏州');
  assert.deepEqual(namesFor('suzhou'), ['苏州', '宿州']);
});

test('search takes part of a name, pinyin or initials', () => {
  assert.equal(namesFor('bj')[0], '北京');
  assert.equal(namesFor('chongq')[0], '重庆');
  assert.deepEqual(namesFor('木齐'), ['乌鲁木齐']);
  assert.equal(namesFor(' ').length, CITIES.length);
});

test('every city has its own name, districts and a centre of its own', () => {
  assert.equal(CITIES.length, 337);
  for (const city of CITIES) {
    assert.equal(findCity(city.name), city);
    assert.equal(findCity(city.fullName), city);
    assert.ok(city.districts.length > 0, city.name);
    assert.equal(CITIES.filter((other) => distanceKm(city, other) < 3).length, 1, city.name);
  }
});
