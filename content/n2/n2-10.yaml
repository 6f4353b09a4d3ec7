words:
  献立:
    - menu plan | susunan menu | ဟင်းလျာ အစီအစဉ်
    - 冷蔵庫[れいぞうこ] の 中[なか] を 見[み]て、 今夜[こんや] の 献立[こんだて] を 考[かんが]える。: I look in the fridge and plan tonight's menu.
  調理:
    - food preparation | pengolahan makanan | ချက်ပြုတ်ပြင်ဆင်ခြင်း
    - 調理[ちょうり] の 前[まえ] に 必[かなら]ず 手[て] を 洗[あら]う。: Always wash your hands before preparing food.
  煎る:
    - to dry-roast | menyangrai | လှော်သည်
    - フライパン で 豆[まめ] を 煎[い]る と、 いい 香[かお]り が する。: Beans smell good when you dry-roast them in a pan.
  沸騰:
    - coming to the boil | mendidih | ဆူပွက်ခြင်း
    - お湯[ゆ] が 沸騰[ふっとう]したら、 うどん を 入[い]れる。: When the water comes to the boil, put in the udon.
  素材:
    - raw ingredient; material | bahan dasar | ကုန်ကြမ်းပစ္စည်း
    - この 店[みせ] は 素材[そざい] の 味[あじ] を 生[い]かした 料理[りょうり] が 多[おお]い。: Many dishes here bring out the taste of the ingredients.
  香ばしい:
    - toasty-smelling | harum panggang | ကင်နံ့ မွှေးသော
    - パン の 焼[や]ける 香[こう]ばしい におい が する。: There is a toasty smell of baking bread.
  分量:
    - measured quantity | takaran | အချိန်အဆ
    - 調味料[ちょうみりょう] は レシピ の 分量[ぶんりょう] を 守[まも]って ください。: Keep to the quantities of seasoning in the recipe.
  あっさり:
    - light (in taste) | ringan (rasanya) | အရသာ ပေါ့ပါးသော
    - 暑[あつ]い 日[ひ] は あっさり した 物[もの] が 食[た]べたい。: On hot days I want to eat something light.
  溶く:
    - to beat; to mix with liquid | mengocok; melarutkan | ခေါက်သည်; ဖျော်သည်
    - 小麦粉[こむぎこ] を 冷[つめ]たい 水[みず] で 溶[と]く。: Mix the flour with cold water.
  加熱:
    - heating | pemanasan | အပူပေးခြင်း
    - 鶏肉[とりにく] は 中[なか] まで 十分[じゅうぶん] に 加熱[かねつ]して ください。: Heat chicken thoroughly, right to the middle.
  解凍:
    - thawing | pencairan (makanan beku) | အခဲဖျော်ခြင်း
    - 冷凍[れいとう] の 魚[さかな] は 冷蔵庫[れいぞうこ] で ゆっくり 解凍[かいとう]する。: Thaw frozen fish slowly in the fridge.
  炊事:
    - kitchen work | urusan memasak | မီးဖိုချောင်အလုပ်
    - 寮[りょう] では 炊事[すいじ] も 洗濯[せんたく] も 自分[じぶん] で する。: In the dormitory we do our own cooking and washing.
  蒸気:
    - steam | uap | ရေနွေးငွေ့
    - ふた を 開[あ]ける 時[とき] は、 熱[あつ]い 蒸気[じょうき] に 注意[ちゅうい]して。: Watch out for the hot steam when you lift the lid.
  薄める:
    - to dilute | mengencerkan | ရေရော ကျဲစေသည်
    - スープ が 濃[こ]すぎた ので、 お湯[ゆ] で 薄[うす]めた。: The soup was too strong, so I diluted it with hot water.
  刺身:
    - sashimi | sashimi | ဆာရှီမိ (ငါးစိမ်းလွှာ)
    - 釣[つ]った ばかり の 魚[さかな] を 刺身[さしみ] に した。: We made sashimi of the fish we had just caught.
  丼:
    - large rice bowl | mangkuk nasi besar | ထမင်းပန်းကန်လုံးကြီး
    - 丼[どんぶり] に ご飯[はん] を 入[い]れて、 上[うえ] に 肉[にく] を 載[の]せる。: Put rice in a large bowl and top it with meat.
  生臭い:
    - fishy-smelling | amis | ညှီသော
    - 魚[さかな] を 切[き]った 後[あと] の まな板[いた] は 生臭[なまぐさ]い。: The chopping board smells fishy after cutting fish.
  脂:
    - animal fat | lemak | အဆီ
    - 冬[ふゆ] の 魚[さかな] は 脂[あぶら] が 多[おお]くて おいしい。: Winter fish is rich in fat and tasty.
  釜:
    - iron cooking pot | periuk besi | သံအိုး
    - この 店[みせ] は 大[おお]きな 釜[かま] で ご飯[はん] を 炊[た]く。: This restaurant cooks its rice in a big iron pot.
  盛る:
    - to dish up; to heap | menyendokkan; menata | ပန်းကန်ထဲ ခူးထည့်သည်
    - 茶[ちゃ]わん に ご飯[はん] を 盛[も]って ください。: Please dish the rice into the bowls.
  割り箸:
    - disposable chopsticks | sumpit sekali pakai | တစ်ခါသုံး တူ
    - 弁当[べんとう] に 割[わ]り箸[ばし] を お つけしましょう か。: Would you like disposable chopsticks with your bento?
  ざっと:
    - roughly; quickly | sekilas; kira-kira | အကြမ်းဖျင်း ခပ်သွက်သွက်
    - 野菜[やさい] を ざっと 洗[あら]って から 切[き]る。: Give the vegetables a quick wash and then cut them.
  芯:
    - core | bagian tengah; inti | အူတိုင်
    - りんご の 皮[かわ] を むいて、 芯[しん] を 取[と]る。: Peel the apple and remove the core.
  粒:
    - grain | butir | အစေ့အဆန်
    - この 米[こめ] は 粒[つぶ] が 大[おお]きくて 甘[あま]い。: This rice has big, sweet grains.
  漬ける:
    - to soak; to pickle | merendam; mengasinkan | စိမ်သည်; အချဉ်တည်သည်
    - 肉[にく] を しょうゆ に 一時間[いちじかん] 漬[つ]けて から 焼[や]く。: Soak the meat in soy sauce for an hour before grilling.
  餅:
    - rice cake | kue moci | ကောက်ညှင်းမုန့် (မိုချီ)
    - 正月[しょうがつ] に 餅[もち] を 焼[や]いて 食[た]べた。: At New Year we toasted rice cakes and ate them.
  缶詰:
    - tinned food | makanan kaleng | စည်သွတ်ဘူး
    - 地震[じしん] に 備[そな]えて、 魚[さかな] の 缶詰[かんづめ] を 買[か]って ある。: I have bought tinned fish in case of an earthquake.
  渋い:
    - astringent | sepat | ဖန်သော
    - お茶[ちゃ] の 葉[は] を 入[い]れ すぎて、 渋[しぶ]く なった。: I put in too many leaves and the tea turned astringent.
  湯飲み:
    - handleless teacup | cangkir teh Jepang | ရေနွေးကြမ်းခွက်
    - 客[きゃく] の 湯飲[ゆの]み に 熱[あつ]い お茶[ちゃ] を 注[そそ]いだ。: I poured hot tea into the guest's cup.
  だし:
    - soup stock | kaldu | ဟင်းရည်အနှစ်
    - みそ汁[しる] の だし は 魚[さかな] から 取[と]る。: The stock for miso soup is made from fish.
  嗅ぐ:
    - to sniff | mengendus; mencium bau | အနံ့ခံသည်
    - 牛乳[ぎゅうにゅう] が 腐[くさ]って いない か、 におい を 嗅[か]いだ。: I sniffed the milk to see if it had gone off.
  風味:
    - flavour and aroma | cita rasa | အနံ့အရသာ
    - 長[なが]く 煮[に]る と、 せっかく の 風味[ふうみ] が なくなる。: Boil it too long and the lovely flavour is lost.
  試食:
    - tasting a sample | mencicipi | မြည်းစမ်းခြင်း
    - 新[あたら]しい メニュー を 店員[てんいん] 全員[ぜんいん] で 試食[ししょく]した。: All the staff tasted the new dish.
  中身:
    - contents | isi | အထဲက ပစ္စည်း
    - この おにぎり の 中身[なかみ] は 何[なん] です か。: What is inside this rice ball?
  こってり:
    - rich; heavy | kental dan gurih | ဆိမ့်ပြီး ပျစ်သော
    - 若[わか]い 客[きゃく] には こってり した ラーメン が 人気[にんき] だ。: Rich ramen is popular with young customers.
  絞る:
    - to wring; to squeeze | memeras | ညှစ်သည်
    - ゆでた 野菜[やさい] の 水[みず] を しっかり 絞[しぼ]る。: Squeeze the water well out of the boiled vegetables.
  こつ:
    - knack | kiat | နည်းကောင်း; လျှို့ဝှက်ချက်
    - 卵[たまご] を 上手[じょうず] に 焼[や]く こつ を 教[おそ]わった。: I was taught the knack of cooking eggs well.
  ボウル:
    - mixing bowl | baskom adonan | ဇလုံ
    - ボウル に 粉[こな] と 砂糖[さとう] を 入[い]れて 混[ま]ぜる。: Put the flour and sugar in a bowl and mix.
  甘辛い:
    - sweet and salty | manis asin | ချိုငန်သော
    - 牛肉[ぎゅうにく] を 砂糖[さとう] と しょうゆ で 甘辛[あまから]く 煮[に]る。: Simmer the beef in sugar and soy sauce until sweet and salty.
  漬物:
    - pickles | acar; asinan | အချဉ်တည်ထားသော ဟင်းရွက်
    - 小野[おの] さん は 畑[はたけ] の 野菜[やさい] で 漬物[つけもの] を 作[つく]る。: Mrs Ono makes pickles from the vegetables in her field.
  仕込み:
    - kitchen prep | persiapan bahan | ကြိုတင် ချက်ပြုတ်ပြင်ဆင်မှု
    - 開店[かいてん] の 三時間[さんじかん] 前[まえ] から スープ の 仕込[しこ]み を 始[はじ]める。: We start prepping the soup three hours before opening.
  出来上がる:
    - to be finished; to be ready | selesai dibuat | ပြီးစီး အဆင်သင့်ဖြစ်သည်
    - もうすぐ カレー が 出来上[できあ]がる。: The curry will be ready soon.
  煮物:
    - simmered dish | masakan rebus berbumbu | ပြုတ်ချက်ဟင်း
    - じゃがいも の 煮物[にもの] は 翌日[よくじつ] の ほう が おいしい。: Simmered potatoes taste better the next day.
  ほんの:
    - just; a mere | hanya; sekadar | အနည်းငယ်မျှသာ
    - 最後[さいご] に 塩[しお] を ほんの 少[すこ]し 加[くわ]える。: At the end, add just a little salt.
  香辛料:
    - spices | rempah-rempah | ဟင်းခတ်အမွှေးအကြိုင်
    - インドネシア の 料理[りょうり] は 香辛料[こうしんりょう] を たくさん 使[つか]う。: Indonesian cooking uses a lot of spices.
  乳製品:
    - dairy products | produk susu | နို့ထွက်ပစ္စည်း
    - 牛乳[ぎゅうにゅう] など の 乳製品[にゅうせいひん] に アレルギー が あります。: I am allergic to milk and other dairy products.
  混じる:
    - to be mixed in | tercampur | ရောပါသည်
    - 米[こめ] に 小[ちい]さな 石[いし] が 混[ま]じって いた。: A little stone was mixed in with the rice.
  主食:
    - staple food | makanan pokok | အဓိက အစားအစာ
    - ミャンマー も 日本[にほん] も、 主食[しゅしょく] は 米[こめ] だ。: In both Myanmar and Japan, the staple food is rice.
  じっくり:
    - slowly and thoroughly | perlahan dan saksama | အချိန်ယူ၍ သေသေချာချာ
    - 玉[たま]ねぎ を 弱火[よわび] で じっくり 炒[いた]める。: Fry the onions slowly and thoroughly over a low heat.
  脂っこい:
    - greasy | berminyak | အဆီများသော
    - 脂[あぶら]っこい 物[もの] を 食[た]べる と、 胃[い] が 重[おも]たく なる。: Greasy food makes my stomach feel heavy.
  定食:
    - set meal | paket makanan | ထမင်းဟင်း အစုံပွဲ
    - 昼[ひる] の 定食[ていしょく] は、 魚[さかな] と ご飯[はん] と みそ汁[しる] で 八百円[はっぴゃくえん] です。: The lunch set is 800 yen for fish, rice and miso soup.
  さじ:
    - measuring spoon; spoon | sendok takar | ဇွန်း
    - さじ で 砂糖[さとう] を 二杯[にはい] 入[い]れる。: Put in two spoonfuls of sugar.
  熱する:
    - to make hot | memanaskan | ပူအောင် လုပ်သည်
    - 鉄板[てっぱん] を よく 熱[ねっ]して から 油[あぶら] を 入[い]れる。: Get the griddle good and hot before adding oil.
  器:
    - dish; vessel | wadah saji | ပန်းကန်ခွက်ယောက်
    - 同[おな]じ 料理[りょうり] でも、 器[うつわ] 次第[しだい] で おいしそう に 見[み]える。: The same food can look tastier depending on the dish.
  後片付け:
    - clearing up afterwards | beres-beres sesudahnya | ပြီးနောက် သိမ်းဆည်းခြင်း
    - 料理[りょうり] は 好[す]き だ が、 後片付[あとかたづ]け は 面倒[めんどう] だ。: I like cooking, but clearing up afterwards is a bother.
kanji:
  煎:
    - roast | menyangrai | လှော်
    - Shake the pan in <front> of the <flames> to <roast> the beans.
  沸:
    - boil | mendidih | ဆူပွက်
    - Light the <bound sticks> under the <water>, and soon it will <boil>.
  香:
    - fragrance | harum | ရနံ့
    - A <rice stalk> drying in the <sun> gives off a sweet <fragrance>.
  丼:
    - rice bowl | mangkuk nasi | ထမင်းပန်းကန်လုံး
    - "It is as deep as a <well>, with an egg yolk as a <dot> in the middle: a big <rice bowl>."
  脂:
    - fat | lemak | အဆီ
    - "White as the <moon> and the very <gist> of the flavour: that is the <fat> on the meat."
  釜:
    - iron pot | periuk besi | သံအိုး
    - <Father> hides his <gold> at the bottom of the old <iron pot>.
  箸:
    - chopsticks | sumpit | တူ
    - <Someone> snaps two twigs off the <bamboo> and eats with them as <chopsticks>.
  芯:
    - core | inti | အူတိုင်
    - Peel a stem of <grass> down to its <heart>, and you find the <core>.
  粒:
    - grain | butir | အစေ့
    - When <rice> is perfectly cooked, you can see it <stand> up, every single <grain>.
  餅:
    - rice cake | kue moci | ကောက်ညှင်းမုန့်
    - "It takes a <pair> of people, one pounding and one turning, to make this <food>: <rice cake>."
  嗅:
    - sniff | mengendus | အနံ့ခံ
    - "Before it goes in your <mouth>, check for a <stink>: give it a <sniff>."
  乳:
    - milk | susu | နို့
    - A <child> clings like a <hook>, one little <claw> outstretched, wanting <milk>.
  混:
    - mix | mencampur | ရောနှော
    - A <swarm> of insects whirls on the <water> until they all <mix>.
  片:
    - piece | kepingan | အပိုင်းအစ
    - "Split a tree down the middle and keep only the right half: a single <piece>."
grammar:
  ka-nai-ka-no-uchi-ni:
    means: barely had … when | baru saja … sudah | မပြီးခင်မှာပဲ ချက်ချင်း
    formation: dictionary or past form + か + the same verb's ない-form + か の うち に
    explain: Says that the second event came at the very moment of the first, almost before it was complete. The same verb is used twice. It usually describes something you have observed.
    mistake:
      wrong: 店[みせ] が 開[あ]く か 閉[し]まらない か の うち に、 客[きゃく] が 来[き]た。
      right: 店[みせ] が 開[あ]く か 開[あ]かない か の うち に、 客[きゃく] が 来[き]た。
      why: The two verbs must be the same.
    neighbour:
      〜た とたん: とたん is for just after, with surprise; this pattern makes the two events overlap.
    examples:
      - 店[みせ] を 開[あ]ける <か 開[あ]けない か の うち に>、 客[きゃく] が 入[はい]って きた。: We had barely opened when customers came in.
      - 料理[りょうり] が 出来上[できあ]がる <か 出来上[できあ]がらない か の うち に>、 弟[おとうと] が 手[て] を 出[だ]した。: The food was barely ready when my brother reached for it.
      - 疲[つか]れて いて、 布団[ふとん] に 入[はい]った <か 入[はい]らない か の うち に> 眠[ねむ]って しまった。: I was so tired that I had barely got into bed when I fell asleep.
    exercises:
      - choose:
          お湯[ゆ] が 沸[わ]く か <沸[わ]かない> か の うち に、 店長[てんちょう] は 火[ひ] を 止[と]めた。: The water had barely boiled when the manager turned off the heat.
        wrong:
          沸[わ]いた: The second verb is negative.
          冷[さ]めない: The second verb must repeat the first.
      - choose:
          席[せき] に 座[すわ]る か 座[すわ]らない か の <うち に>、 定食[ていしょく] が 出[で]て きた。: I had barely sat down when the set meal arrived.
        wrong:
          あげく: This marks the bad end of a long process.
          せいで: This blames a cause.
      - type:
          正午[しょうご] に なる か <ならない> か の うち に、 店[みせ] は 満員[まんいん] に なった。: It was barely noon when the restaurant filled up.
        from: なる
        why: Repeat the verb in its ない-form.
      - spot:
          食[た]べ終[お]わる か 終[お]わらない か <の> うち に、 皿[さら] を 下[さ]げられた。: I had barely finished eating when my plate was taken away.
        error: を
        why: うち is a noun, so it is joined with の.
  yara-yara:
    means: what with … and … | ada …, ada juga … | ရော … ရော (ရှုပ်ထွေး)
    formation: noun, or plain verb or い-adjective, + やら, twice
    explain: Picks two examples out of a jumble of things or feelings. It suggests that there was too much to sort out or cope with.
    mistake:
      wrong: 飲[の]み物[もの] は お茶[ちゃ] やら 水[みず] やら、 どちら に します か。
      right: 飲[の]み物[もの] は お茶[ちゃ] か 水[みず] か、 どちら に します か。
      why: やら piles things up; it cannot offer a choice.
    neighbour:
      〜とか 〜とか: とか lists examples calmly; やら adds the sense of a muddle.
    examples:
      - 仕込[しこ]み <やら> 掃除[そうじ] <やら> で、 朝[あさ] から 座[すわ]る 暇[ひま] も ない。: What with prep and cleaning, I have not had time to sit down since morning.
      - 棚[たな] には 缶詰[かんづめ] <やら> 香辛料[こうしんりょう] <やら> が 詰[つ]め込[こ]んで ある。: The shelves are crammed with tins, spices and what not.
      - 客[きゃく] に 褒[ほ]められて、 うれしい <やら> 恥[は]ずかしい <やら> だった。: Praised by a customer, I was both pleased and embarrassed.
    exercises:
      - choose:
          鍋[なべ] は 焦[こ]げる やら 皿[さら] は 割[わ]れる <やら>、 ひどい 一日[いちにち] だった。: What with the pot burning and plates breaking, it was a dreadful day.
        wrong:
          たり: たり follows the past stem and does not pair with やら.
          なら: なら means “if”.
      - choose:
          この スープ は 辛[から]い やら <熱[あつ]い> やら で、 汗[あせ] が 止[と]まらない。: What with this soup being spicy and hot, I cannot stop sweating.
        wrong:
          熱[あつ]く: やら follows the plain form.
          熱[あつ]くて: やら does not follow the て-form.
      - type:
          子供[こども] が 泣[な]く やら <騒[さわ]ぐ> やら で、 食事[しょくじ] どころ ではなかった。: What with the children crying and making a racket, eating was out of the question.
        from: 騒[さわ]ぎます
        why: Use the dictionary form, to match the first verb.
      - spot:
          小野[おの] さん に 餅[もち] やら 漬物[つけもの] <やら> を たくさん もらった。: Mrs Ono gave me lots of rice cakes, pickles and what not.
        error: ながら
        why: Each item in the list takes やら.
  to-iu-mono-dewa-nai:
    means: it is not enough just to | bukan berarti asal … saja | ရုံနဲ့ မပြီးဘူး
    formation: ば-form + いい という もの ではない
    explain: Rejects the simple idea that one thing is all that matters. It grants that the thing may help, but says that there is more to it.
    mistake:
      wrong: 料理[りょうり] は 安[やす]い いい という もの ではない。
      right: 料理[りょうり] は 安[やす]ければ いい という もの ではない。
      why: いい needs a condition before it, usually the ば-form.
    neighbour:
      〜わけ ではない: わけ ではない denies an inference about facts; this pattern criticises a way of thinking.
    examples:
      - 香辛料[こうしんりょう] は、 たくさん 入[い]れれ<ば いい という もの ではない>。: With spices, it is not just a matter of putting in a lot.
      - 調理[ちょうり] は 速[はや]けれ<ば いい という もの ではありません>。: In cooking, speed is not everything.
      - 謝[あやま]れ<ば いい という もの ではない>。 原因[げんいん] を 考[かんが]え なさい。: It is not enough just to apologise. Think about the cause.
    exercises:
      - choose:
          素材[そざい] は <高[たか]ければ> いい という もの ではない。: With ingredients, being expensive is not everything.
        wrong:
          高[たか]いば: An い-adjective changes い to ければ.
          高[たか]さ: A noun cannot be the condition for いい.
      - choose:
          丼[どんぶり] は 量[りょう] が 多[おお]ければ いい <という もの ではない>。: With a rice bowl, a big helping is not everything.
        wrong:
          に 決[き]まって いる: This says that a big helping is certainly all it takes.
          に すぎない: This means “no more than”.
      - type:
          肉[にく] は 長[なが]く <焼[や]けば> いい という もの ではない。: With meat, it is not just a matter of grilling it for a long time.
        from: 焼[や]く
        why: The ば-form of 焼[や]く is 焼[や]けば.
      - order:
          器[うつわ] は <大[おお]きければ / いい / という / もの / ではない>。: With dishes, bigger is not always better.
  te-koso:
    means: only by doing | baru … kalau sudah | လုပ်မှသာ
    formation: て-form + こそ
    explain: Says that only when this is done does something gain its real worth. A positive judgement follows, often with a potential verb or 言[い]える.
    mistake:
      wrong: 油断[ゆだん]して こそ、 失敗[しっぱい]した。
      right: 油断[ゆだん]した から、 失敗[しっぱい]した。
      why: て こそ states a general truth with a good result, not the cause of a past failure.
    neighbour:
      〜て はじめて: て はじめて tells when you first realised something; て こそ insists on what is essential.
    examples:
      - 料理[りょうり] は、 客[きゃく] に 喜[よろこ]ばれ<て こそ> 意味[いみ] が ある。: Cooking has meaning only if it pleases the customer.
      - 後片付[あとかたづ]け まで でき<て こそ>、 プロ と 言[い]える。: Only when you can do the clearing up too can you be called a professional.
      - いい だし が あっ<て こそ>、 煮物[にもの] は おいしく なる。: Only with good stock does a simmered dish taste good.
    exercises:
      - choose:
          自分[じぶん] で <作[つく]って> こそ、 こつ が 分[わ]かる。: Only by making it yourself do you get the knack.
        wrong:
          作[つく]る: こそ in this pattern follows the て-form.
          作[つく]らず: This would mean “by not making it”.
      - choose:
          刺身[さしみ] は 新鮮[しんせん] で あって <こそ>、 おいしい。: Sashimi is good only when it is fresh.
        wrong:
          さえ: さえ means “even”.
          ばかり: This means “nothing but”.
      - type:
          じっくり <煮[に]て> こそ、 素材[そざい] の 味[あじ] が 出[で]る。: Only by slow simmering does the taste of the ingredients come out.
        from: 煮[に]る
        why: Use the て-form before こそ.
      - order:
          <失敗[しっぱい] を / 重[かさ]ねて / こそ>、 人[ひと] は 成長[せいちょう]できる。: Only through repeated failure can a person grow.
  kai-ga-aru:
    means: to be worth the effort | tidak sia-sia | လုပ်ရကျိုးနပ်တယ်
    forms: かい
    formation: past form, or noun + の, + かい が ある (かい あって, かい も なく)
    explain: Says that an effort was rewarded by the result you hoped for. かい も なく says that the effort was in vain.
    mistake:
      wrong: 雨[あめ] が 降[ふ]った かい が あって、 涼[すず]しく なった。
      right: 雨[あめ] が 降[ふ]った おかげで、 涼[すず]しく なった。
      why: かい needs someone's deliberate effort.
    neighbour:
      〜おかげで: おかげで thanks any cause, even luck; かい is the reward for trying.
    examples:
      - 全部[ぜんぶ] 食[た]べて もらえて、 作[つく]った <かい が あった>。: They ate it all, so it was worth making.
      - 毎日[まいにち] 練習[れんしゅう]した <かい が あって>、 刺身[さしみ] が きれい に 切[き]れる ように なった。: My daily practice paid off, and I can now slice sashimi neatly.
      - 努力[どりょく] の <かい も なく>、 新[あたら]しい 定食[ていしょく] は 売[う]れなかった。: For all our efforts, the new set meal did not sell.
    exercises:
      - choose:
          一時間[いちじかん] 並[なら]んだ <かい が あって>、 最高[さいこう] の ラーメン が 食[た]べられた。: Queuing for an hour paid off, and I got to eat superb ramen.
        wrong:
          かい も なく: This says that the effort was wasted.
          あげく: This leads to a bad ending.
      - choose:
          <苦労[くろう] の> かい が あって、 いい スープ が 出来上[できあ]がった。: The hard work paid off, and a fine soup was ready.
        wrong:
          苦労[くろう] な: A noun takes の before かい.
          苦労[くろう] を: を cannot link two nouns.
      - type:
          朝[あさ] 早[はや]く 市場[いちば] へ <行[い]った> かい が あって、 いい 魚[さかな] が 買[か]えた。: Going to the market early paid off, and I got good fish.
        from: 行[い]く
        why: The effort has been made, so use the plain past.
      - order:
          喜[よろこ]んで くれて、 <献立[こんだて] を / 工夫[くふう]した / かい が / あった>。: They were pleased, so it was worth taking trouble over the menu.
passages:
  stock:
    title: The taste of stock | Rasa kaldu | ဟင်းရည်အနှစ်ရဲ့ အရသာ
    lines:
      - ¶ みなと 食堂[しょくどう] に 入[はい]って 三[さん]か月[げつ]、 仕込[しこ]み やら 後片付[あとかたづ]け やら に 追[お]われて きた 私[わたし] が、 初[はじ]めて だし を 任[まか]された。: Three months after joining Minato Diner, having been run off my feet with prep and clearing up, I was trusted with the stock for the first time.
      - 工場[こうじょう] で 働[はたら]いて いた ので、 分量[ぶんりょう] を 守[まも]る こと には 自信[じしん] が あった。: Having worked in a factory, I was confident of keeping to quantities.
      - ところが、 店長[てんちょう] は 鍋[なべ] の におい を 嗅[か]ぐ か 嗅[か]がない か の うち に、 「生臭[なまぐさ]い」 と 言[い]った。: But the manager had barely sniffed the pot when she said, “Fishy.”
      - ¶ 原因[げんいん] は 火[ひ] だった。: The cause was the heat.
      - 味[あじ] を 濃[こ]く しよう と して、 沸騰[ふっとう]した 後[あと] も 加熱[かねつ] を 続[つづ]け、 最後[さいご] に 材料[ざいりょう] を 強[つよ]く 絞[しぼ]った の が いけなかった。: Trying for a stronger taste, I had wrongly kept heating it after it boiled and squeezed the ingredients hard at the end.
      - 「濃[こ]ければ いい という もの ではない の。 だし は、 ほか の 素材[そざい] を 生[い]かして こそ、 だし な の よ」 と 店長[てんちょう] は 言[い]った。: “Stronger is not always better. Stock is only stock when it brings out the other ingredients,” she said.
      - ¶ 私[わたし] の 国[くに] の 料理[りょうり] は、 油[あぶら] や 香辛料[こうしんりょう] を 重[かさ]ねて、 こってり した 味[あじ] を 作[つく]る もの が 多[おお]い。: Many dishes in my country build a rich taste by layering oil and spices.
      - だから、 ちょうど いい ところ で やめる という 考[かんが]え方[かた] は 新鮮[しんせん] だった。: So the idea of stopping at just the right point was new to me.
      - それから 毎朝[まいあさ]、 ほんの 少[すこ]し ずつ 火[ひ] を 止[と]める 時間[じかん] を 変[か]えて、 試食[ししょく] を 繰[く]り返[かえ]した。: Every morning after that, I changed the moment of turning off the heat just slightly, and tasted again and again.
      - ¶ 二週間[にしゅうかん] 後[ご]、 あっさり して いる のに 風味[ふうみ] の 深[ふか]い だし が 出来上[できあ]がった。: Two weeks later I produced a stock that was light yet deep in flavour.
      - 店長[てんちょう] は 何[なに] も 言[い]わず、 それ を 昼[ひる] の 定食[ていしょく] の 煮物[にもの] に 使[つか]った。: The manager said nothing, and used it in the simmered dish for the lunch set.
      - 戻[もど]って きた 器[うつわ] は、 どれ も 中身[なかみ] が きれい に なくなって いた。: Every dish that came back had been emptied clean.
      - 早[はや]く 起[お]きて 練習[れんしゅう]した かい が あった と 思[おも]った。: I felt it had been worth getting up early to practise.
      - いつか 自分[じぶん] の 店[みせ] では、 二[ふた]つ の 国[くに] の 味[あじ] を 同[おな]じ 献立[こんだて] に 並[なら]べたい。: One day, in my own restaurant, I want to put the tastes of both countries on the same menu.
    questions:
      - ask: 最初[さいしょ] の だし が 失敗[しっぱい]した の は なぜ です か。
        right: 味[あじ] を 出[だ]そう と して、 煮[に]すぎた から
        wrong:
          - 材料[ざいりょう] の 分量[ぶんりょう] を 間違[まちが]えた から
          - 香辛料[こうしんりょう] を 入[い]れ すぎた から
          - 沸騰[ふっとう]する 前[まえ] に 火[ひ] を 止[と]めた から
        evidence: 5
      - ask: 店長[てんちょう] は、 いい だし とは どんな もの だ と 考[かんが]えて います か。
        right: 一緒[いっしょ]に 使[つか]う 材料[ざいりょう] の 味[あじ] を よく する もの
        wrong:
          - それ だけ で 満足[まんぞく]できる ほど 味[あじ] が 濃[こ]い もの
          - 誰[だれ] が 作[つく]って も 同[おな]じ 味[あじ] に なる もの
          - 油[あぶら] を 加[くわ]えて こってり させた もの
        evidence: 6
      - ask: 「私[わたし]」 が 練習[れんしゅう]して よかった と 思[おも]った の は なぜ です か。
        right: 客[きゃく] が 煮物[にもの] を 残[のこ]さず 食[た]べた から
        wrong:
          - 店長[てんちょう] が みんな の 前[まえ] で 褒[ほ]めた から
          - 国[くに] の 料理[りょうり] が 献立[こんだて] に 入[はい]った から
          - 後片付[あとかたづ]け を しなくて よく なった から
        evidence: 12
dialogues:
  staff-meal:
    title: A dish for the menu | Hidangan untuk menu | မီနူးအတွက် ဟင်းတစ်ပွဲ
    scene: restaurant
    lines:
      - (min) 小野[おの] さん、 新[あたら]しい 丼[どんぶり] を 試食[ししょく]して ください。 豚肉[ぶたにく] を 甘辛[あまから]く 煮[に]て、 煎[い]った 豆[まめ] を 載[の]せました。: Mrs Ono, please taste my new rice bowl. I simmered pork sweet and salty and topped it with roasted beans.
      - (ono) まあ、 香[こう]ばしい。 お 肉[にく] も 柔[やわ]らかい わ ね。: My, how toasty. And the meat is tender.
      - (min) 三時間[さんじかん] じっくり 煮[に]た かい が ありました。 悪[わる]い ところ も 正直[しょうじき] に お願[ねが]いします。: It was worth simmering it slowly for three hours. Please be honest about the bad points too.
      - (ono) 味[あじ] の 濃[こ]さ は ちょうど いい けど、 私[わたし] には 少[すこ]し 脂[あぶら]っこい わ。: The strength of the seasoning is just right, but it is a little greasy for me.
      - (min) では、 お湯[ゆ] で 薄[うす]めましょう か。 それとも、 鶏肉[とりにく] に しましょう か。: Shall I dilute it with hot water, then? Or change to chicken?
      - (ono) 薄[うす]めれば いい という もの じゃない わ よ。 この 脂[あぶら] が あって こそ、 おいしい んだ から。 横[よこ] に 漬物[つけもの] を 添[そ]えたら どう？: It is not just a matter of diluting it. It is this fat that makes it good. Why not put some pickles on the side?
      - (min) なるほど。 酸[す]っぱい 物[もの] が あれば、 あっさり 食[た]べられます ね。 そう します。: I see. With something sour, it will eat lighter. I will do that.
      - (ono) うち に 野菜[やさい] やら 梅[うめ] やら、 たくさん 漬[つ]けて ある わ よ。 安[やす]く して おく から。: I have lots pickling at home, vegetables, plums and what not. I will give you a good price.
      - (min) もしかして、 最初[さいしょ] から それ を 売[う]り込[こ]む つもり でした か。: Were you by any chance planning to pitch those from the start?
    questions:
      - ask: 女[おんな]の人[ひと] は、 料理[りょうり] の どんな 点[てん] が 問題[もんだい] だ と 言[い]いました か。
        right: 脂[あぶら] が 多[おお]い こと
        wrong:
          - 味[あじ] が 濃[こ]い こと
          - 肉[にく] が 固[かた]い こと
          - 豆[まめ] が 焦[こ]げて いる こと
        evidence: 4
      - ask: 男[おとこ]の人[ひと] は 料理[りょうり] を どう 変[か]える こと に しました か。
        right: 漬物[つけもの] を 一緒[いっしょ]に 出[だ]す。
        wrong:
          - お湯[ゆ] で 味[あじ] を 薄[うす]く する。
          - 豚肉[ぶたにく] を 鶏肉[とりにく] に する。
          - 煮[に]る 時間[じかん] を 長[なが]く する。
        evidence: 7
glosses:
  みなと: Minato (a restaurant's name)
checked: 鶏肉[とりにく] 後[あと] 何[なん] 八百円[はっぴゃくえん] 辛[から]い 市場[いちば]
