// Wordings for the fee tests, separated by bars and line breaks.
const lines = (text) => text.trim().split(/\s*[\n|]\s*/);

export const CHARGES = lines(`
  入职需缴纳培训费 | 培 训 費 300 | 培*训*费两百 | 培\u200b训\u200b费另议 | 報名費５０元 | 上岗前交 ya jin 500
  押金500元，离职时退还 | 可退押金 | 押金不退 | 不退押金 | 保证金做满半年返还 | 服装押金可退，无需经验
  无需经验 押金500 | 无需经验，需交押金 | 学历不限押金300 | 免费培训，需交资料费 | 包吃住，押金200
  不收中介费，但要交服装费 | 不收押金、培训费300元 | 免中介费 工服费自理 | 无押金，体检费自理
  除体检费外不收任何费用 | 不收任何费用（体检费除外） | 不交押金不能上岗 | 不得不收押金 | 不免培训费
  工服200元，从首月工资中扣除 | 工装费用从工资里扣 | 工作服需自费购买 | 须购买公司统一工服 | 体检自费
  健康证自费办理 | 培训费用由个人承担 | 公司不承担体检费，由个人承担 | 体检费不报销 | 公司不报销体检费
  入职先交300元 | 面试时请带好身份证，交两百块办卡 | 先转我200留名额 | 需要先交钱 | 报到时预交住宿费
  需缴纳信息服务费 | 模卡拍摄费800元 | 手续费50元 | 每月扣管理费 | 学费3000元可分期 | 付费培训后上岗
  入职交押金500元，谨防受骗 | 需交押金，如有疑问请投诉 | 如需住宿要交押金 | 押金不用担心，会退的
  公司收取200元建档 | 公司提供车辆，押金一万 | 可办理培训贷 | 押金1.5万 | 入职押500
  需交押金，免培训费 | 有押金，免费住宿 | 有押金 不收中介费 | 收押金，公司提供车辆 | 需交押金 培训费全免
  有培训费，不需要经验 | 服装费200元，报销路费 | 押金500，公司包吃住 | 押金300，满月报销
  电动车租金每月600 | 首月工资扣200作为工装款 | 每月300从工资里扣 | 需购买公司产品一套方可上岗 | 培训期间食宿费每天50元
  A training fee of ¥300 applies | Refundable deposit required | TRAINING-FEE: 200 | d e p o s i t 500
  No experience needed, deposit 500 | No agency fee, but a uniform fee is charged | A non-refundable deposit
  No agency fee, deposit required | Uniform cost is deducted from your first wage | You must buy your own uniform
  Applicants pay a small fee | Please pay 200 yuan before you start | Medical check at your own expense
  The deposit should be paid on day one | A one-time fee of 200 yuan | Training costs 500 RMB
  The medical fee is not reimbursed | There is a registration fee | You will need to pay for training
  无需面试 押金500 | 不用体检 押金300 | 无需培训 服装费200 | 入职需缴纳500元服装押金
  上岗前须参加岗前培训，费用1200元自理 | 需自行承担体检费用约80元 | 办理工牌收20元
  先交200块钱，干满一个月退 | 入职交800，三个月后返 | 需购买保险，费用200元
  第一个月工资抵扣培训成本 | 收取少量材料成本 | 需办理会员卡，充值1000 | 押一个月工资
  需支付一笔岗位保留金 | 入职需交纳风险抵押金 | 交纳信誉金300 | 面试通过后缴费上岗 | 本岗位需收费
  培训需要收费 | 服装自费 | 自费考取保安证 | 押 金：5 0 0 | 培訓費用為人民幣兩千元
  不收中介费，只收50元工本费 | 不收押金，仅收取少量服装费 | 无任何中介费用，入职后扣300元被褥钱
  免费招聘，体检35元 | 培训免费，教材自购 | 报名不收钱，录用后收服务费500 | 先付定金100元预留岗位
  带300元生活用品费 | 携带身份证及体检费60元 | 扫码支付99元激活账号 | 你先把服装钱转给我
  明天来的时候带500块押金 | 需要先垫付货款 | 刷单需垫资 | 中介服务费为首月工资的20%
  工资的10%作为管理费 | 压金200 | 保 證 金 | 培训费只要299 | 培训费原价2000，现减免一半
  押金可分期 | 没有押金不能领装备 | 并非没有押金 | 押金由员工支付 | 公司不报销培训费
  报名缴费后安排面试 | 缴纳党费以外的岗位费 | 工作服押100 | Candidates must pay a 300 RMB deposit
  There is a small charge for the uniform | You'll pay ¥150 for your ID badge
  Training costs are deducted from salary
  A placement commission of one month's salary is payable | Fee: 200 yuan
  We charge 100 yuan for registration | A security bond of 500 is held
  No agency fee. Training fee 300. | Health check (80 yuan) paid by the applicant
  Uniform must be purchased | New hires are charged for training | Bring 200 yuan for the medical
  Fully refundable ¥500 deposit | Deposit is not refundable | Registration costs 50 yuan
  Please transfer the money first | Paid course required before starting, tuition 2000
`);

export const DENIALS = lines(`
  不收押金 | 無押金 | 0押金入职 | 零中介费 | 免培训费 | 绝不向求职者收取任何形式的押金 | 无需缴纳保证金
  不收押金、服装费、复印费、报名费 | 没有中介费和培训费 | 不收押金，培训费，体检费 | 入职不需要交任何费用
  培训费全免 | 押金：无 | 中介费0元 | 体检费由公司承担 | 体检费入职后报销 | 公司报销体检费 | 公司承担培训费用
  体检费50元，入职满一个月报销 | 不用自己掏体检费 | 培训费、服装费均由公司承担 | 押金、培训费一律不收
  如有人向你收取押金，请举报 | 收押金的都是骗子 | 带薪培训，费用由公司承担 | 不会以任何名义收取押金
  No deposit | No deposit or training fee | We never charge an agency fee | You don't have to pay any fees
  The training fee is paid by the company | Medical fee reimbursed | Uniform fee waived | No deposit required
  We cover the training fee | A deposit is not required | Zero agency fees | Deposit-free
  No deposit, agency fee or uniform fee | If anyone asks for a deposit, report it
  本公司郑重承诺不以任何形式收取押金 | 入职不收一分钱押金 | 无中介费无押金无服装费
  不需要缴纳任何保证金 | 体检费用公司全额报销 | 培训费公司出 | 服装费全部由公司负担 | 免收报名费
  免押金 | 零押金零费用 | 押金全免 | 全程无任何收费 | 不存在培训费 | 不会收你押金的
  我们这边不用交押金 | 无需支付中介费或介绍费 | 严禁向员工收取押金 | 没有任何隐形费用
  入职体检费由公司报销 | 体检费可报销 | 不收取任何名目的培训费 | 从未收取过押金
  不用担心押金，我们不收 | 押金不用交 | 不需押金即可领车 | 公司包体检费 | 培训费用：无
  不收报名费、资料费及其他任何费用 | 不 收 押 金 | 无须交纳服装押金 | 不收工服押金
  不收取体检及培训费用 | 不收取服装、培训、体检等费用 | 公司替员工支付培训费 | 免体检费和服装费
  押金一分不收 | 不设押金 | 无培训费用，带薪培训 | 不扣服装费 | 不从工资中扣除培训费
  No fees of any kind | No training fees or deposits | We do not charge any agency fee
  There are no hidden fees | Training fee covered by employer | The company pays the medical fee
  You will never be asked to pay a deposit | No need to pay a deposit | Free of any agency fee
  We don't take deposits | No uniform, training or agency fees | Deposit: none
  Training fees are fully reimbursed | No upfront fees | We won’t charge a registration fee
`);

export const UNRELATED = lines(`
  加班费另算 | 高温费300元 | 报销路费 | 免费班车 | 水电费自理 | 话费补贴100元 | 公司缴纳社保费用
  负责收取物业费 | 为客人办理入住并收取押金 | 带薪培训100元/天 | 免费提供工作服 | 工服免费 | 配送费6元一单
  奖金500元 | 每成交100元提成5元 | 缴纳五险一金 | 停车场收费员 | 质量保证，金牌团队 | 工资不拖欠，想赚钱的来
  Free uniform and paid training | Salary by direct deposit | Coffee shop staff | In charge of the night shift
  We pay 200 yuan a day | Handle guest deposits at check-in | We pay for training | Feel free to apply
  社保缴费基数按实际工资 | 提交500字总结 | 公交302路直达 | 缴纳五险一金 | 每月20日转账5000元工资
  月薪5000元，餐费补贴300元 | 提供免费培训 | 负责费用报销审核 | 负责收银，收取顾客钱款
  每月15日支付工资5000元 | 每单配送费5元 | 推荐奖500元 | 介绍朋友入职奖励500元
  公司每年组织免费体检 | 培训3天，每天补贴100元 | 培训期工资150元/天 | 住宿费每月100元
  公司缴纳社保，个人部分从工资扣除 | 转正后5000元 | 转正6000元 | 试用期4000，转正5000元
  负责押运现金 | 不押工资 | 不压工资不押身份证 | 需要交通工具 | 请交简历到前台 | 先交接班再休息
  社保个人部分每月从工资扣380 | 水电50元从工资里扣 | 不从工资里扣200 | 负责销售公司产品 | 培训期间包食宿
  要求有健康证 | 员工购买商品享受折扣 | 学费资助计划 | 出差费用实报实销 | 需要付出努力才能赚钱
  提供工作服2套 | 体检合格后上岗 | 课时费80元 | 服务费提成30% | 月收入8000元 | 收取快递并登记
  负责会员费的收取 | 通话费用由公司承担 | Competitive pay and bonuses | We pay ¥6000 per month
  Pay 6000 yuan monthly | Pay: 200 yuan per day | Take payments from customers
  Training provided | Must pay attention to detail and cost control
  Charge the scooter each night | Requires cost accounting skills
`);
