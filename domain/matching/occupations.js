/**
 * The occupation lexicon, by trade. Words are folded and separated by commas.
 *
 * Each line of `jobs` names one job. Its words are true synonyms, so a search for one finds the
 * others. A word after "<" is understood in a query but not looked for in a post, where it often
 * means something else (安保 in 平安保险, "security" in "social security").
 * `related` words hint at the trade for similarity, and play no part in search.
 */
export const TRADES = {
  sales: {
    jobs: [
      '销售, 业务员, salesperson, sales representative, sales rep < sales, salesman, 销售员, 推销员',
      '电话销售, 电销, 电话营销, telesales, telemarketer < telemarketing',
      '置业顾问, 房产经纪人, 房产销售, 房产顾问, estate agent, property consultant',
      '地推, 地面推广, field sales',
      '客户经理, account manager',
    ],
    related: `营销, 业绩, 开发客户, 客户开发, 拜访, 签单, 开单, 成交, 佣金, 意向客户, 客户资源, 潜在客户,
      新客户, 谈判, 渠道, 房地产, 房源, 带看, 二手房, 经纪人, 招商, 市场拓展, commission, selling`,
  },
  retail: {
    jobs: [
      '导购, 营业员, 售货员, shop assistant, sales assistant < 导购员',
      '店员, store clerk < shop clerk',
      '收银, cashier < 收银员',
      '促销员, promoter',
      '理货员, shelf stacker',
      '店长, store manager, shop manager',
    ],
    related:
      '门店, 超市, 便利店, 卖场, 专柜, 陈列, 零售, 专卖店, 店铺, 货品, 促销, retail, supermarket',
  },
  warehouse: {
    jobs: [
      '仓管, 库管, 仓库管理员, 库房管理员, warehouse keeper, storekeeper < 仓管员, 库管员',
      '分拣, sorter < 分拣员, 分拣工, sorting',
      '拣货, 捡货, 配货员, order picker < picker, 拣货员',
      '打包, packer < 打包员, 打包工',
      '装卸, 搬运工, loader < 装卸工, porter',
      '叉车, forklift < 叉车工, 叉车司机, forklift driver, forklift operator',
      '仓库, 库房, warehouse',
    ],
    related: `仓储, 入库, 出库, 盘点, 库存, 货物, 发货, 收货, 扫码, 扫描, 物流, 理货, 搬运, 装车, 卸货,
      跟车, 押运, 贴标签, 货架, inventory, logistics, stocktaking`,
  },
  customer_service: {
    jobs: [
      '客服, 客户服务, customer service, customer support < 客服专员, 客服代表',
      '话务员, 接线员, 坐席, 座席, call centre agent, call center agent',
      '呼叫中心, call centre, call center',
    ],
    related: `接听, 来电, 呼入, 呼出, 外呼, 回访, 售后, 售前, 投诉, 解答, 答疑, 打字, 在线咨询, 客户咨询,
      工单, 退换货, 旺旺, 淘宝, 天猫, 满意度, hotline, complaints, helpdesk`,
  },
  courier: {
    jobs: [
      '快递员, 派件员, 收派员, 派送员, 快递小哥, courier',
      '骑手, 配送员, 外卖员, 送餐员, 外卖小哥, delivery rider < rider, 骑士',
      '送货员, 送货工, delivery worker',
    ],
    related: `快递, 外卖, 配送, 送餐, 派件, 取件, 收件, 揽件, 派送, 取餐, 电动车, 电瓶车, 站点, 跑单, 单量,
      美团, 饿了么, delivery, deliveries, parcel, takeaway`,
  },
  driver: {
    jobs: ['司机, 驾驶员, driver', '代驾, designated driver'],
    related:
      '驾照, 驾驶证, 驾龄, 货运, 货车, 网约车, 专车, 开车, 出车, 车辆, 租车, 滴滴, driving, truck',
  },
  hotel: {
    jobs: [
      '酒店, 宾馆, hotel',
      '前台, receptionist, front desk < reception',
      '客房服务员, 客房保洁, 客房清洁, room attendant',
      '礼宾员, 行李员, 门童, bellhop, concierge',
    ],
    related:
      '客房, 前厅, 退房, 入住登记, 办理入住, 宾客, 住客, 布草, 大堂, 查房, 客人, 民宿, guest, hospitality',
  },
  restaurant: {
    jobs: [
      '服务员, 服务生, waiter, waitress',
      '厨师, 厨工, chef < cook',
      '洗碗工, 洗碗阿姨, dishwasher',
      '传菜, food runner < 传菜员',
      '咖啡师, barista',
    ],
    related: `餐厅, 餐饮, 饭店, 后厨, 厨房, 配菜, 切配, 打荷, 面点, 火锅, 点餐, 点菜, 上菜, 菜品, 餐具, 迎宾,
      奶茶, 烘焙, 炒锅, 凉菜, restaurant, kitchen, catering`,
  },
  beauty: {
    jobs: [
      '美容顾问, 美妆顾问, 美容导购, beauty adviser, beauty advisor, beauty consultant',
      '美容师, 美疗师, beautician, beauty therapist',
      '美甲师, manicurist, nail technician',
      '化妆师, 彩妆师, makeup artist, make-up artist',
      '美发师, 理发师, 发型师, hairdresser, barber',
      '按摩师, 推拿师, massage therapist',
    ],
    related: `美容, 美妆, 美甲, 美睫, 美发, 美体, 美导, 护肤, 皮肤, 彩妆, 化妆, 面部, 纹绣, 养生, 按摩, 理疗,
      足疗, 医美, spa, beauty, skincare, cosmetics, salon`,
  },
  fitness: {
    jobs: [
      '健身教练, 私教, 私人教练, fitness coach, personal trainer, fitness instructor, gym instructor',
      '瑜伽教练, 瑜伽老师, yoga teacher, yoga instructor',
      '游泳教练, swimming coach, swimming instructor',
      '救生员, lifeguard',
      '会籍顾问, membership consultant',
      '健身房, 健身中心, 健身俱乐部, gym',
    ],
    related: `健身, 教练, 瑜伽, 普拉提, 游泳, 团课, 团操, 体能, 体测, 减脂, 增肌, 塑形, 会籍, 体育, 舞蹈,
      跆拳道, 搏击, 器械, fitness, coach, yoga, pilates, workout`,
  },
  mechanical_engineer: {
    jobs: [
      '机械工程师, 机械设计师, 机械设计工程师, mechanical engineer',
      '结构工程师, 结构设计师, structural engineer',
      '设备工程师, equipment engineer',
      '工艺工程师, process engineer',
      '制图员, 绘图员, draughtsman, drafter',
    ],
    related: `机械, 工程师, 自动化, 非标, 图纸, 制图, 夹具, 治具, 结构设计, 选型, 机电, 传动, 公差, 研发,
      solidworks, autocad, cad, plc, mechanical, engineer, engineering`,
  },
  skilled_worker: {
    jobs: [
      '技工, 技术工人, skilled worker',
      '电工, electrician',
      '焊工, 焊接工, welder < 电焊工',
      '钳工, fitter',
      '木工, 木匠, carpenter',
      '水管工, 管道工, 水暖工, plumber',
      '维修工, 修理工, 维修师傅, 维修技师, repairman, maintenance technician',
      '汽修, 汽车维修, 汽车修理, car mechanic, auto mechanic',
      '数控, cnc',
      '油漆工, 喷漆工, painter',
    ],
    related: `维修, 检修, 安装, 焊接, 电焊, 氩弧焊, 车工, 铣工, 瓦工, 车床, 钣金, 模具, 电梯, 制冷, 弱电,
      强电, 配电, 装修, 施工, 工地, 操作证, 故障, repair, welding, wiring, technician, mechanic`,
  },
  general_worker: {
    jobs: [
      '普工, 操作工, 作业员, 普通工人, general worker, factory worker',
      '组装工, 装配工, 组装员, assembler',
      '包装工, 包装员, packaging worker',
      '质检, 品检, 检验员, quality inspector < 质检员',
      '杂工, 勤杂工, 力工, labourer, laborer',
      '临时工, 短期工, temporary worker < temp',
    ],
    related: `工厂, 车间, 流水线, 生产线, 电子厂, 厂区, 进厂, 本厂, 组装, 包装, 插件, 正式工, 小时工, 长白班,
      两班倒, 无尘服, 坐班, factory, assembly, production line`,
  },
  housekeeping: {
    jobs: [
      '保洁, 清洁工, 清洁员, cleaner < 保洁员, 保洁阿姨, janitor',
      '保姆, 家政员, 家政阿姨, 住家阿姨, housekeeper, domestic helper < maid',
      '家政, housekeeping',
      '月嫂, 母婴护理, maternity nurse',
      '育儿嫂, 育婴师, nanny',
      '护工, 护理员, 陪护员, caregiver, care worker < carer',
      '钟点工, hourly helper',
    ],
    related:
      '清洁, 打扫, 清扫, 家务, 做饭, 阿姨, 照顾, 老人, 宝宝, 产妇, 婴儿, 雇主, 收纳, 擦窗, cleaning, laundry',
  },
  security: {
    jobs: [
      '保安, 门卫, 安保员, 安保人员, 秩序维护员, security guard, security officer < 保安员, 安保, guard, security',
      '安检, security screener < 安检员',
      '消防中控, 消控, 消防监控, fire control operator < 消控员',
      '保镖, bodyguard',
      '巡逻, patrol < 巡逻员',
    ],
    related:
      '门岗, 站岗, 坐岗, 形象岗, 执勤, 巡查, 监控, 中控, 消防, 退伍, 保卫, 特勤, 治安, 门禁, 秩序, cctv',
  },
};

/** Everyday words that hide a lexicon word: 确保安全 says nothing of 保安. */
export const DECOYS = '确保, 平安, 顾客, 全国, social security'.split(', ');

/** Terms of work that people search for in either language. They belong to no trade. */
export const WORKING_TERMS = [
  '夜班, night shift',
  '白班, day shift',
  '兼职, part-time, part time',
  '全职, full-time, full time',
  '学徒, apprentice',
];
