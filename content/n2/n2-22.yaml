words:
  競馬:
    - horse racing | pacuan kuda | မြင်းပြိုင်ပွဲ
    - 競馬[けいば] で 白[しろ]い 馬[うま] が 勝[か]った。: A white horse won at the races.
  予選:
    - qualifying round | babak penyisihan | ခြေစစ်ပွဲ
    - 予選[よせん] を 通過[つうか]して、 全国[ぜんこく] 大会[たいかい] に 出[で]る。: We got through the qualifiers and go to the national tournament.
  率いる:
    - to lead (a group) | memimpin | ဦးဆောင်သည်
    - 若[わか]い 監督[かんとく] が チーム を 率[ひき]いて いる。: A young coach leads the team.
  客席:
    - spectators' seats | bangku penonton | ပရိသတ် ထိုင်ခုံ
    - 試合[しあい] の 前[まえ] から 客席[きゃくせき] は 満員[まんいん] だった。: The seats were full even before the match.
  たくましい:
    - sturdy | kekar; tangguh | သန်မာ ကြံ့ခိုင်သော
    - 毎日[まいにち] 鍛[きた]えて、 たくましい 体[からだ] に なった。: Daily training has given him a sturdy body.
  主将:
    - team captain | kapten tim | အသင်းခေါင်းဆောင်
    - ミン は サッカー の チーム の 主将[しゅしょう] に 選[えら]ばれた。: Min was chosen as captain of the football team.
  補欠:
    - reserve player | pemain cadangan | အရန်ကစားသမား
    - ずっと 補欠[ほけつ] で、 試合[しあい] に 出[で]た こと が ない。: I have always been a reserve and never played in a match.
  強化:
    - strengthening | penguatan | အားဖြည့်ခြင်း
    - 点[てん] を 取[と]られない ように、 守備[しゅび] を 強化[きょうか]する。: We are strengthening our defence so as not to concede.
  筋力:
    - muscle strength | kekuatan otot | ကြွက်သား ခွန်အား
    - 運動[うんどう]しない と、 足[あし] の 筋力[きんりょく] が 落[お]ちる。: Without exercise, your legs lose muscle strength.
  飛び込む:
    - to dive in | terjun | ခုန်ဝင်သည်
    - 選手[せんしゅ] が 同時[どうじ] に プール に 飛[と]び込[こ]んだ。: The swimmers dived into the pool together.
  勝敗:
    - victory or defeat | menang kalah | အနိုင်အရှုံး
    - 最後[さいご] の ゴール が 勝敗[しょうはい] を 決[き]めた。: The last goal decided the outcome.
  相撲:
    - sumo | sumo | ဆူမို နပန်း
    - 相撲[すもう] では 小[ちい]さい 人[ひと] が 大[おお]きい 人[ひと] を 倒[たお]す こと も ある。: In sumo a small man sometimes topples a big one.
  互角:
    - evenly matched | seimbang | လက်ရည်တူ
    - 二人[ふたり] の 実力[じつりょく] は 互角[ごかく] で、 勝負[しょうぶ] が 決[き]まらない。: The two are evenly matched, and neither can win.
  賞金:
    - prize money | hadiah uang | ဆုကြေးငွေ
    - 優勝[ゆうしょう]して、 百万円[ひゃくまんえん] の 賞金[しょうきん] を もらった。: She won and received a million yen in prize money.
  稽古:
    - practice (of an art) | latihan (seni, bela diri) | ပညာ လေ့ကျင့်ခြင်း
    - 毎朝[まいあさ]、 柔道[じゅうどう] の 稽古[けいこ] に 通[かよ]う。: I go to judo practice every morning.
  勢い:
    - momentum; force | momentum; daya dorong | အရှိန်အဟုန်
    - 点[てん] が 入[はい]って、 チーム に 勢[いきお]い が 出[で]た。: With the goal, the team gained momentum.
  将棋:
    - shogi | catur Jepang | ဂျပန် စစ်တုရင်
    - 青木[あおき] さん と 将棋[しょうぎ] を して、 また 負[ま]けた。: I played shogi with Mr Aoki and lost again.
  跳ねる:
    - to bounce; to leap | memantul; melompat | ခုန်သည်
    - ボール が 地面[じめん] で 高[たか]く 跳[は]ねた。: The ball bounced high off the ground.
  賞品:
    - prize (goods) | hadiah barang | ဆုပစ္စည်း
    - マラソン の 賞品[しょうひん] は お 米[こめ] だった。: The prize for the marathon was rice.
  表彰:
    - public commendation | pemberian penghargaan | ဂုဏ်ပြု ဆုချီးမြှင့်ခြင်း
    - 優勝[ゆうしょう]した 選手[せんしゅ] が 市長[しちょう] に 表彰[ひょうしょう]された。: The winner was commended by the mayor.
  功績:
    - distinguished service | jasa | စွမ်းဆောင်ချက် ဂုဏ်
    - 多[おお]く の 選手[せんしゅ] を 育[そだ]てた 功績[こうせき] は 大[おお]きい。: He did great service in bringing on so many players.
  不運:
    - bad luck | nasib sial | ကံမကောင်းခြင်း
    - 試合[しあい] の 朝[あさ] に 熱[ねつ] が 出[で]る とは 不運[ふうん] だ。: What bad luck to get a fever on the morning of the match.
  一流:
    - first-rate | kelas satu | ထိပ်တန်း
    - 一流[いちりゅう] の 選手[せんしゅ] は 道具[どうぐ] を 大切[たいせつ] に する。: First-rate players look after their equipment.
  追い抜く:
    - to overtake and pull ahead | menyalip | ကျော်တက်သည်
    - ゴール の 直前[ちょくぜん] で 三人[さんにん] を 追[お]い抜[ぬ]いた。: She overtook three runners just before the finish.
  先頭:
    - the lead; the front | posisi terdepan | ရှေ့ဆုံး
    - 彼[かれ] は 最初[さいしょ] から 最後[さいご] まで 先頭[せんとう] を 走[はし]った。: He ran in the lead from start to finish.
  中間:
    - midway | pertengahan | အလယ်
    - コース の ちょうど 中間[ちゅうかん] で 水[みず] を 飲[の]んだ。: I drank water exactly midway along the course.
  合同:
    - joint | gabungan | ပူးတွဲ
    - 二[ふた]つ の 学校[がっこう] が 合同[ごうどう] で 練習[れんしゅう]した。: The two schools held a joint practice.
  万歳:
    - hurrah (with raised arms) | sorak hore | အောင်ပြီဟု လက်မြှောက် ကြွေးကြော်ခြင်း
    - 優勝[ゆうしょう] が 決[き]まり、 全員[ぜんいん] で 「万歳[ばんざい]」 と 叫[さけ]んだ。: When victory was sealed, we all shouted “Hurrah!”
  声援:
    - shouts of support | sorakan dukungan | အားပေးသံ
    - 走[はし]る 選手[せんしゅ] に 大[おお]きな 声援[せいえん] を 送[おく]った。: We shouted our support to the runners.
  勝ち抜く:
    - to win through | terus menang hingga lolos | အဆင့်ဆင့် အနိုင်ရသည်
    - 厳[きび]しい 予選[よせん] を 勝[か]ち抜[ぬ]いて、 代表[だいひょう] に なった。: She won through tough qualifiers to make the national team.
  圧倒的:
    - overwhelming | telak; sangat unggul | အပြတ်အသတ်
    - 相手[あいて] は 圧倒的[あっとうてき] な 強[つよ]さ で 優勝[ゆうしょう]した。: Our opponents won the title with overwhelming strength.
  負傷:
    - injury (formal) | cedera | ဒဏ်ရာရခြင်း
    - 選手[せんしゅ] が 足[あし] を 負傷[ふしょう]して、 交代[こうたい]した。: The player injured his leg and was substituted.
  ライバル:
    - rival | saingan | ပြိုင်ဘက်
    - ライバル に だけ は 負[ま]けたくない。: My rival is the one person I do not want to lose to.
  トレーニング:
    - physical training | latihan fisik | ကာယ လေ့ကျင့်ခန်း
    - 毎晩[まいばん]、 体育館[たいいくかん] で トレーニング を する。: I train at the gym every night.
  精一杯:
    - with all one's might | sekuat tenaga | အစွမ်းကုန်
    - 負[ま]けた が、 精一杯[せいいっぱい] やった ので 後悔[こうかい] は ない。: We lost, but I gave my all and have no regrets.
  選抜:
    - selection of the best | seleksi | လက်ရွေးစင် ရွေးချယ်ခြင်း
    - 百人[ひゃくにん] の 中[なか] から 代表[だいひょう] を 選抜[せんばつ]する。: The team is selected from a hundred people.
  投げ出す:
    - to give up midway | menyerah di tengah jalan | တစ်ဝက်တစ်ပျက် စွန့်သည်
    - つらくて も、 練習[れんしゅう] を 途中[とちゅう] で 投[な]げ出[だ]す な。: Don't give up on practice halfway, however hard it is.
  準決勝:
    - semi-final | semifinal | အကြိုဗိုလ်လုပွဲ
    - 準決勝[じゅんけっしょう] に 勝[か]てば、 次[つぎ] は 決勝[けっしょう] だ。: Win the semi-final, and the final is next.
  勇敢:
    - brave | gagah berani | ရဲရင့်သော
    - 強[つよ]い 相手[あいて] を 恐[おそ]れず、 勇敢[ゆうかん] に 戦[たたか]った。: They fought bravely, unafraid of strong opponents.
  同点:
    - level score | skor imbang | အမှတ်တူ
    - 同点[どうてん] の まま、 試合[しあい] は 延長[えんちょう] に 入[はい]った。: With the score level, the match went into extra time.
  敗北:
    - defeat | kekalahan | ရှုံးနိမ့်မှု
    - 監督[かんとく] は 敗北[はいぼく] を 認[みと]め、 相手[あいて] と 握手[あくしゅ]した。: The coach admitted defeat and shook his opponent's hand.
  接戦:
    - close contest | pertandingan ketat | သူမသာ ကိုယ်မသာ ပွဲ
    - 接戦[せっせん] の 末[すえ]、 わずか な 差[さ] で 勝[か]った。: After a close contest, we won by a narrow margin.
  追い込む:
    - to drive into a corner | menyudutkan | ချောင်ပိတ်သည်
    - 激[はげ]しい 攻撃[こうげき] で、 相手[あいて] を 苦[くる]しい 状況[じょうきょう] に 追[お]い込[こ]んだ。: Fierce attacks drove the opponents into a tight spot.
  連勝:
    - winning streak | kemenangan beruntun | ဆက်တိုက် အနိုင်ရခြင်း
    - 今日[きょう] 負[ま]けて、 チーム の 連勝[れんしょう] が 止[と]まった。: Today's loss ended the team's winning streak.
  現役:
    - still active (not retired) | masih aktif | အနားမယူသေးသော
    - 彼[かれ] は 五十歳[ごじゅっさい] でも 現役[げんえき] の 選手[せんしゅ] だ。: At fifty he is still an active player.
  どっと:
    - in a sudden burst | serentak | ဝေါခနဲ
    - 門[もん] が 開[ひら]く と、 観客[かんきゃく] が どっと 入[はい]って きた。: When the gates opened, spectators poured in.
  闘志:
    - fighting spirit | semangat juang | တိုက်ပွဲဝင် စိတ်ဓာတ်
    - 「次[つぎ] は 勝[か]つ」 と 闘志[とうし] を 燃[も]やす。: “Next time I win,” he says, burning with fighting spirit.
  無念:
    - bitter regret | kekecewaan mendalam | ယူကျုံးမရ ဖြစ်ခြင်း
    - けが で 決勝[けっしょう] に 出[で]られず、 無念[むねん] だ。: To my bitter regret, injury keeps me out of the final.
  団結:
    - unity | persatuan | စည်းလုံးခြင်း
    - 全員[ぜんいん] が 団結[だんけつ]すれば、 きっと 勝[か]てる。: If we all unite, we can surely win.
  歓声:
    - cheer of joy | sorak gembira | ဝမ်းသာ အော်ဟစ်သံ
    - ゴール の 瞬間[しゅんかん]、 大[おお]きな 歓声[かんせい] が 上[あ]がった。: A great cheer went up at the moment of the goal.
  食い止める:
    - to hold in check | membendung | ဟန့်တားသည်
    - 全員[ぜんいん] で 守[まも]って、 相手[あいて] の 攻撃[こうげき] を 食[く]い止[と]めた。: We all defended and held the attack in check.
  独走:
    - running far ahead | memimpin jauh sendirian | တစ်ဦးတည်း ရှေ့ပြေးနေခြင်း
    - 彼女[かのじょ] は ほか の 選手[せんしゅ] を 大[おお]きく 離[はな]して 独走[どくそう]した。: She left the others far behind and ran away with the race.
  陸上:
    - athletics; on land | atletik; darat | ပြေးခုန်ပစ်; ကုန်းပေါ်
    - 走[はし]る の が 好[す]き で、 高校[こうこう] では 陸上[りくじょう] を やって いた。: I liked running and did athletics in high school.
  球場:
    - baseball ground | stadion bisbol | ဘေ့စ်ဘောကွင်း
    - 野球[やきゅう] を 見[み] に 球場[きゅうじょう] へ 行[い]った。: I went to the ground to watch baseball.
  熱戦:
    - heated match | pertandingan sengit | အကြိတ်အနယ် ပွဲ
    - 三時間[さんじかん] の 熱戦[ねっせん] に 観客[かんきゃく] は 興奮[こうふん]した。: The crowd was thrilled by the heated three-hour match.
  粘り強い:
    - tenacious | ulet | ဇွဲကောင်းသော
    - 最後[さいご] まで あきらめない 粘[ねば]り強[づよ]い チーム だ。: They are a tenacious team that never gives up.
  集団:
    - group; pack | kelompok | အစုအဖွဲ့
    - 十人[じゅうにん] ほど の 集団[しゅうだん] が 並[なら]んで 走[はし]って いる。: A pack of about ten are running side by side.
  奮う:
    - to summon up | membangkitkan (keberanian) | အားတင်းသည်
    - 勇気[ゆうき] を 奮[ふる]って、 強[つよ]い 相手[あいて] に 挑[いど]んだ。: I summoned up my courage and took on a strong opponent.
  観戦:
    - watching a match | menonton pertandingan | ပွဲကြည့်ခြင်း
    - 家族[かぞく] と テレビ で サッカー を 観戦[かんせん]した。: I watched football on television with my family.
  健闘:
    - a good fight | perjuangan gigih | ကောင်းစွာ ယှဉ်ပြိုင်ခြင်း
    - 明日[あした] の 試合[しあい] での 健闘[けんとう] を 祈[いの]ります。: I wish you a good fight in tomorrow's match.
kanji:
  紅:
    - crimson | merah tua | ကြက်သွေးရောင်
    - The dyer's <craft> turns plain <thread> a deep <crimson>.
  招:
    - invite | mengundang | ဖိတ်ခေါ်
    - Wave a <hand> to <summon> a friend and <invite> her in.
  批:
    - criticise | mengkritik | ဝေဖန်
    - Hold one in each <hand>, <compare> them, and <criticise> the worse.
  袋:
    - bag | kantong | အိတ်
    - Knotted <clothes> make a handy <substitute> for a <bag>.
  針:
    - needle | jarum | အပ်
    - Hammer <gold> out <ten> times, until it is as thin as a <needle>.
  坊:
    - boy; monk | bocah; biksu | ကောင်လေး; ဘုန်းကြီး
    - <Soil> flies in every <direction> from the spade of a small <boy>.
  珍:
    - rare | langka | ရှားပါး
    - A <king> who lets any <person> stroke his <bristles> is <rare>.
  皆:
    - everyone | semua orang | အားလုံး
    - <Compare> their bones and you find <white> in <everyone>.
  将:
    - commander | panglima | တပ်မှူး
    - Standing on a <split log>, with a hand like a <claw>, he directs every <inch> as <commander>.
  互:
    - mutual | saling | အပြန်အလှန်
    - Two hooks, one from above and one from below, hold each other in a <mutual> grip.
  勢:
    - momentum | daya dorong | အရှိန်
    - Pack <clods> into a <round> ball and push with <power>, and it gathers <momentum>.
  歳:
    - years of age | tahun (usia) | နှစ် (အသက်)
    - Each birthday, <stop> and cut <one> <small> notch with a <battle-axe> to count your <years of age>.
  杯:
    - cupful | cangkir (takaran) | ခွက်
    - It is <not> a <tree> any more, but a wooden cup holding a <cupful>.
grammar:
  ni-hanshite:
    means: contrary to | berlawanan dengan | နဲ့ ဆန့်ကျင်ပြီး
    forms: 反[はん]して 反[はん]する
    formation: noun + に 反[はん]して (before a noun, に 反[はん]する)
    explain: Says that a result went against a forecast, hope or intention. With rules, it means breaking them. It is somewhat formal.
    mistake:
      wrong: 予想[よそう] を 反[はん]して、 勝[か]った。
      right: 予想[よそう] に 反[はん]して、 勝[か]った。
      why: The thing contradicted takes に.
    neighbour:
      〜反面[はんめん]: 反面[はんめん] shows two sides of one thing; に 反[はん]して sets a result against an expectation.
    examples:
      - 予想[よそう] <に 反[はん]して>、 試合[しあい] は 接戦[せっせん] に なった。: Contrary to forecasts, the match was close.
      - 期待[きたい] <に 反[はん]して>、 予選[よせん] で 負[ま]けた。: Contrary to hopes, they lost in the qualifiers.
      - ルール <に 反[はん]する> プレー は 許[ゆる]されない。: Play that goes against the rules is not allowed.
    exercises:
      - choose:
          天気[てんき] 予報[よほう] <に 反[はん]して>、 球場[きゅうじょう] は 快晴[かいせい] だった。: Contrary to the forecast, it was cloudless at the ground.
        wrong:
          の とおり: This means “just as forecast”.
          に 向[む]けて: This names a goal.
      - choose:
          本人[ほんにん] の 希望[きぼう] に <反[はん]する> 決定[けってい] だった。: It was a decision that went against his own wishes.
        wrong:
          応[こた]える: This would meet his wishes.
          沿[そ]った: This would follow his wishes.
      - spot:
          親[おや] の 願[ねが]い <に> 反[はん]して、 彼[かれ] は 相撲[すもう] を やめた。: Against his parents' wishes, he gave up sumo.
        error: で
        why: 反[はん]して takes に.
      - order:
          <みんな の / 予想[よそう] / に / 反[はん]して>、 補欠[ほけつ] が 活躍[かつやく]した。: Contrary to everyone's expectation, the reserve shone.
  no-moto-de:
    means: under (someone's guidance) | di bawah (bimbingan) | လက်အောက်မှာ
    forms: もと
    formation: noun + の もと で (with conditions, also の もと に)
    explain: Says that something is done under a person's guidance or protection, or under certain conditions. It is not for being physically under a piece of furniture.
    mistake:
      wrong: 猫[ねこ] が 机[つくえ] の もと で 寝[ね]て いる。
      right: 猫[ねこ] が 机[つくえ] の 下[した] で 寝[ね]て いる。
      why: For an everyday physical position, use 下[した].
    neighbour:
      〜を もと に: を もと に means “based on”; の もと で means “under the influence of”.
    examples:
      - 一流[いちりゅう] の コーチ <の もと で> トレーニング を 積[つ]んだ。: She trained under a first-rate coach.
      - 新[あたら]しい 主将[しゅしょう] <の もと で>、 チーム は 団結[だんけつ]した。: The team united under its new captain.
      - 医者[いしゃ] の 指導[しどう] <の もと で>、 筋力[きんりょく] を 強化[きょうか]する。: I am building muscle strength under a doctor's guidance.
    exercises:
      - choose:
          厳[きび]しい 先生[せんせい] <の もと で> 稽古[けいこ] を した。: I practised under a strict teacher.
        wrong:
          の 末[すえ] に: This marks the end of a long process.
          の あまり: This gives an extreme feeling as a cause.
      - choose:
          同[おな]じ 条件[じょうけん] <の> もと で 勝敗[しょうはい] を 決[き]める。: The winner is decided under the same conditions.
        wrong:
          が: が cannot link two nouns.
          へ: へ marks a direction.
      - spot:
          祖父[そふ] の もと <で> 将棋[しょうぎ] を 学[まな]んだ。: I learned shogi under my grandfather.
        error: を
        why: The setting of an activity takes で.
      - order:
          <あの / 監督[かんとく] の / もと / で> 戦[たたか]いたい。: I want to play under that coach.
  dake-ni:
    means: all the more because | justru karena | ဖြစ်လို့ကို ပိုပြီး
    formation: plain form (noun directly, な-adjective + な) + だけ に
    explain: Gives a reason that makes a feeling or result especially strong. The result can be good or bad. A request does not follow it.
    mistake:
      wrong: 暑[あつ]い だけ に、 窓[まど] を 開[あ]けて ください。
      right: 暑[あつ]い から、 窓[まど] を 開[あ]けて ください。
      why: だけ に leads to a judgement or feeling, not a request.
    neighbour:
      〜だけ あって: だけ あって praises a result that lives up to its cause; だけ に also covers disappointment.
    examples:
      - 連勝[れんしょう]して いた <だけ に>、 この 敗北[はいぼく] は つらい。: This defeat hurts all the more because we had been on a winning streak.
      - 相手[あいて] が ライバル <だけ に>、 闘志[とうし] が 湧[わ]く。: I am all the more fired up because it is my rival.
      - 実力[じつりょく] が 互角[ごかく] な <だけ に>、 小[ちい]さな ミス が 怖[こわ]い。: Precisely because we are evenly matched, small errors are frightening.
    exercises:
      - choose:
          精一杯[せいいっぱい] 練習[れんしゅう]した <だけ に>、 負傷[ふしょう] は 無念[むねん] だ。: The injury is all the more bitter because I had trained my hardest.
        wrong:
          ところ で: This means “even if”.
          かい が あって: This leads to a reward.
      - choose:
          期待[きたい] が <大[おお]きかった> だけ に、 がっかりした。: I was all the more disappointed because hopes had been high.
        wrong:
          大[おお]きくて: Use a plain form.
          大[おお]きければ: A condition cannot take だけ に.
      - type:
          予想[よそう]して <いなかった> だけ に、 表彰[ひょうしょう] は うれしい。: The commendation pleases me all the more because I had not expected it.
        from: いませんでした
        why: Use the plain past negative.
      - order:
          <苦[くる]しい / 試合[しあい] だった / だけ / に>、 喜[よろこ]び も 大[おお]きい。: The joy is all the greater because it was a hard match.
  o-mae-ni:
    means: with … just ahead; faced with | menjelang; di hadapan | ကို ရင်ဆိုင်ရခါနီး; ရှေ့မှောက်မှာ
    formation: noun + を 前[まえ] に (して)
    explain: Describes how someone feels or acts when facing an important event, or a striking sight. It is not used for the simple order of daily actions.
    mistake:
      wrong: 寝[ね]る を 前[まえ] に、 歯[は] を 磨[みが]く。
      right: 寝[ね]る 前[まえ] に、 歯[は] を 磨[みが]く。
      why: を 前[まえ] に needs a noun, and an event that looms.
    neighbour:
      〜の 前[まえ] に: の 前[まえ] に only gives order or position; を 前[まえ] に adds the sense of facing it.
    examples:
      - 準決勝[じゅんけっしょう] <を 前[まえ] に>、 選手[せんしゅ] は 緊張[きんちょう]して いる。: With the semi-final just ahead, the players are tense.
      - 満員[まんいん] の 客席[きゃくせき] <を 前[まえ] に>、 足[あし] が 震[ふる]えた。: Faced with the packed stands, my legs shook.
      - 大会[たいかい] <を 前[まえ] に>、 合同[ごうどう] の 練習[れんしゅう] が 行[おこな]われた。: A joint practice was held ahead of the tournament.
    exercises:
      - choose:
          決勝[けっしょう] <を 前[まえ] に>、 主将[しゅしょう] が 負傷[ふしょう]した。: With the final just ahead, the captain was injured.
        wrong:
          を 最後[さいご] に: This makes the final the last occasion.
          の 末[すえ] に: This would be after the final.
      - choose:
          たくましい 相手[あいて] を <前[まえ]> に、 勇気[ゆうき] を 奮[ふる]った。: Faced with a sturdy opponent, I summoned up my courage.
        wrong:
          頼[たよ]り: This would mean relying on him.
          最後[さいご]: This would make him the last one.
      - spot:
          ゴール <を> 前[まえ] に して、 追[お]い抜[ぬ]かれた。: With the finish just ahead, I was overtaken.
        error: で
        why: The thing faced takes を.
      - order:
          <大勢[おおぜい] の / 記者[きしゃ] を / 前[まえ] / に>、 監督[かんとく] は 語[かた]った。: The coach spoke before a crowd of reporters.
  you-dewa-nai-ka:
    means: let us | marilah kita | ကြစို့လား (လှုံ့ဆော်ပုံ)
    formation: volitional form + ではない か (politely, ではありません か)
    explain: Calls on a group to act together. Despite its negative shape, it is a rousing proposal, used in speeches. In talk it becomes じゃない か.
    mistake:
      wrong: みんな で 戦[たたか]って ではない か。
      right: みんな で 戦[たたか]おう ではない か。
      why: The appeal needs the volitional form.
    neighbour:
      〜ましょう: ましょう is an ordinary suggestion; this pattern rallies an audience.
    examples:
      - 最後[さいご] まで 勇敢[ゆうかん] に <戦[たたか]おう ではない か>。: Let us fight bravely to the end.
      - 選手[せんしゅ] に 声援[せいえん] を <送[おく]ろう ではありません か>。: Let us cheer the players on.
      - 団結[だんけつ]して、 予選[よせん] を <勝[か]ち抜[ぬ]こう ではない か>。: Let us unite and win through the qualifiers.
    exercises:
      - choose:
          相手[あいて] の 勢[いきお]い を <食[く]い止[と]めよう> ではない か。: Let us check their momentum.
        wrong:
          食[く]い止[と]めた: This remarks that it has been done.
          食[く]い止[と]めて: The て-form cannot go here.
      - choose:
          みんな で 優勝[ゆうしょう] を 祝[いわ]おう <ではない か>。: Let us all celebrate the victory.
        wrong:
          とは しない: This says that they will not try to.
          にも 祝[いわ]えない: This says that you cannot.
      - type:
          力[ちから] を <合[あ]わせよう> ではない か。: Let us join forces.
        from: 合[あ]わせる
        why: Use the volitional form.
      - order:
          <私[わたし] たち の / 闘志[とうし] を / 見[み]せよう / ではない か>。: Let us show our fighting spirit.
  o-saigo-ni:
    means: with … as the last | sebagai yang terakhir | ကို နောက်ဆုံးထားပြီး
    formation: noun + を 最後[さいご] に
    explain: Names the last occasion of something that had been going on. What follows says that it ends or has not happened since.
    mistake:
      wrong: 今日[きょう] を 最後[さいご] に、 これから も 続[つづ]けます。
      right: 今日[きょう] を 最後[さいご] に、 引退[いんたい]します。
      why: What follows must be an ending.
    neighbour:
      〜を きっかけ に: を きっかけ に marks what starts something; を 最後[さいご] に marks where it stops.
    examples:
      - この 試合[しあい] <を 最後[さいご] に>、 現役[げんえき] を 引退[いんたい]する。: This match will be my last before I retire from play.
      - 十年[じゅうねん] 前[まえ] <を 最後[さいご] に>、 優勝[ゆうしょう] から 遠[とお]ざかって いる。: They last won ten years ago and have not come close since.
      - 今年[ことし] <を 最後[さいご] に>、 この 球場[きゅうじょう] は 使[つか]われなく なる。: This year is the last in which this ground will be used.
    exercises:
      - choose:
          あの 日[ひ] <を 最後[さいご] に>、 競馬[けいば] は やめた。: That day was the last time I went to the races.
        wrong:
          を 前[まえ] に: This would mean stopping before that day.
          に 向[む]けて: This names a goal.
      - choose:
          高校[こうこう] の 大会[たいかい] を 最後[さいご] に、 陸上[りくじょう] を <やめた>。: The high-school meet was my last, and I gave up athletics.
        wrong:
          始[はじ]めた: An ending must follow, not a start.
          続[つづ]けた: An ending must follow, not a continuation.
      - spot:
          今月[こんげつ] <を> 最後[さいご] に、 監督[かんとく] が 交代[こうたい]する。: This month is the coach's last before he is replaced.
        error: へ
        why: The last occasion takes を.
      - order:
          <去年[きょねん] の / 決勝[けっしょう] を / 最後[さいご] / に>、 観戦[かんせん]して いない。: Last year's final was the last match I watched.
passages:
  final:
    title: A reserve decides the final | Pemain cadangan penentu final | ဗိုလ်လုပွဲကို အဆုံးအဖြတ်ပေးတဲ့ အရန်သမား
    lines:
      - ¶ 市民[しみん] サッカー 大会[たいかい] の 決勝[けっしょう] が 日曜日[にちようび] に 行[おこな]われ、 ミン 主将[しゅしょう] の 率[ひき]いる チーム が 初[はじ]めて 優勝[ゆうしょう]した。: The final of the citizens' football cup was held on Sunday, and the team led by captain Min won for the first time.
      - 相手[あいて] は 圧倒的[あっとうてき] な 強[つよ]さ で 連勝[れんしょう] を 続[つづ]けて きた が、 予想[よそう] に 反[はん]して、 試合[しあい] は 接戦[せっせん] に なった。: Their opponents had kept up a winning streak with overwhelming strength, but contrary to forecasts the match was close.
      - ¶ 先[さき] に 点[てん] を 取[と]られた チーム は、 粘[ねば]り強[づよ]く 守[まも]り、 後半[こうはん]、 主将[しゅしょう] の ゴール で 同点[どうてん] に した。: After conceding first, the team defended tenaciously and levelled through the captain's goal in the second half.
      - ところが、 その 直後[ちょくご] に 主将[しゅしょう] が 足[あし] を 負傷[ふしょう]する。: But just afterwards the captain injured his leg.
      - 勢[いきお]い が 出[で]て きた ところ だった だけ に、 客席[きゃくせき] は 静[しず]か に なった。: The stands fell all the quieter because the team had just been gaining momentum.
      - ¶ 代[か]わり に 入[はい]った の は、 三年[さんねん] ずっと 補欠[ほけつ] だった ケン 選手[せんしゅ] だ。: On in his place came Ken, a reserve for three whole years.
      - 終了[しゅうりょう] の 直前[ちょくぜん]、 高[たか]く 跳[は]ねた ボール に 頭[あたま] から 飛[と]び込[こ]む と、 どっと 歓声[かんせい] が 上[あ]がった。: Just before the end he dived head first at a high-bouncing ball, and a cheer burst out.
      - この ゴール が 勝敗[しょうはい] を 決[き]めた。: That goal decided the match.
      - ¶ ミン 主将[しゅしょう] は、 店[みせ] を 開[ひら]く 準備[じゅんび] の ため、 この 大会[たいかい] を 最後[さいご] に チーム を 離[はな]れる と 春[はる] から 決[き]めて いた。: Min had decided in spring that this cup would be his last with the team, so that he could prepare to open a restaurant.
      - 表彰[ひょうしょう] を 前[まえ] に、 こう 語[かた]った。: Ahead of the presentation, he said this.
      - 「最後[さいご] まで 出[で]られなかった の は 無念[むねん] です。 でも、 試合[しあい] に 出[で]られなくて も 練習[れんしゅう] を 投[な]げ出[だ]さなかった 仲間[なかま] が 決[き]めて くれた。 自分[じぶん] の ゴール より うれしい です」: “I bitterly regret not playing to the end. But it was settled by a team-mate who never gave up on practice even when he could not get a game. That pleases me more than my own goal.”
    questions:
      - ask: 試合[しあい] の 内容[ないよう] と 合[あ]う もの は どれ です か。
        right: 先[さき] に 点[てん] を 取[と]られた が、 途中[とちゅう] から 出[で]た 選手[せんしゅ] の ゴール で 勝[か]った。
        wrong:
          - 先[さき] に 点[てん] を 取[と]り、 最後[さいご] まで 粘[ねば]り強[づよ]く 守[まも]って 勝[か]った。
          - 補欠[ほけつ] の 選手[せんしゅ] が 同点[どうてん] に して、 主将[しゅしょう] の ゴール で 勝[か]った。
          - 相手[あいて] の 主将[しゅしょう] が 負傷[ふしょう]して、 大[おお]きな 差[さ] で 勝[か]った。
        evidence: 7
      - ask: ミン 主将[しゅしょう] が チーム を 離[はな]れる の は なぜ です か。
        right: 新[あたら]しい 仕事[しごと] の 準備[じゅんび] を する から
        wrong:
          - 決勝[けっしょう] で 足[あし] を 痛[いた]めた から
          - 優勝[ゆうしょう] の 目標[もくひょう] を 達成[たっせい]した から
          - 若[わか]い 選手[せんしゅ] に 主将[しゅしょう] を 譲[ゆず]りたい から
        evidence: 9
dialogues:
  after:
    title: The hero's account | Cerita sang pahlawan | သူရဲကောင်းရဲ့ ပြောပြချက်
    scene: park
    lines:
      - (ani) ケン、 おめでとう！ すごい 熱戦[ねっせん] だった ね。 客席[きゃくせき] で 万歳[ばんざい] を した よ。: Congratulations, Ken! What a match. I threw my arms up in the stands.
      - (ken) ありがとう。 ずっと 補欠[ほけつ] だった だけ に、 うれしい よ。 ミン さん の もと で 続[つづ]けて きて よかった。: Thanks. It is all the sweeter because I was always a reserve. I am glad I kept going under Min.
      - (ani) 交代[こうたい] の 時[とき]、 ミン さん に 何[なに] を 言[い]われた の？ 「守[まも]れ」 って？: What did Min say when you came on? “Defend”?
      - (ken) 逆[ぎゃく] だ よ。 「相手[あいて] は 疲[つか]れて いる から、 ゴール の 前[まえ] まで 走[はし]れ」 って。: The opposite. “They are tired, so run right up to the goal.”
      - (ani) それで 頭[あたま] から 飛[と]び込[こ]んだ んだ。 勇敢[ゆうかん] だった ね。: So you dived in head first. That was brave.
      - (ken) 実[じつ]は、 転[ころ]んだ ところ に ボール が 跳[は]ねて きた だけ な んだ。: Actually, I fell over and the ball just bounced my way.
      - (ani) 精一杯[せいいっぱい] 走[はし]った から、 そこ に いられた ん でしょう。 賞金[しょうきん] は 出[で]た の？: You were there because you ran your hardest. Was there prize money?
      - (ken) 期待[きたい] に 反[はん]して、 賞品[しょうひん] の お 米[こめ] だけ。 よし、 みんな で 食[た]べよう じゃない か。 料理[りょうり] は 主将[しゅしょう] に 任[まか]せて。: Contrary to my hopes, just a prize of rice. Right, let us all eat it together. With the captain doing the cooking.
    questions:
      - ask: 主将[しゅしょう] は 男[おとこ]の人[ひと] に どう 指示[しじ]しました か。
        right: 前[まえ] へ 出[で]て 攻撃[こうげき]する ように
        wrong:
          - 後[うし]ろ で しっかり 守[まも]る ように
          - 疲[つか]れない 速[はや]さ で 走[はし]る ように
          - 頭[あたま] から 飛[と]び込[こ]む ように
        evidence: 4
      - ask: 男[おとこ]の人[ひと] は 自分[じぶん] の ゴール について どう 言[い]って います か。
        right: 偶然[ぐうぜん] 入[はい]った。
        wrong:
          - 練習[れんしゅう] の とおり に できた。
          - 勇気[ゆうき] を 出[だ]して 狙[ねら]った。
          - 相手[あいて] の 反則[はんそく] で もらえた。
        evidence: 6
checked: 五十歳[ごじゅっさい] 大勢[おおぜい]
